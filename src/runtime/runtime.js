import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createI18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/languages';
import { createScope } from '../utils/scope';
import { openCore } from './core';
import { eraseDevice } from './eraseDevice';
import { startForegroundServiceSync } from './foregroundServiceSync';
import { createLanguageSetter } from './language';
import { throwLoadError } from './loadError';
import { canDeferRoles, loadRoles } from './roleLoader';
import { DEFAULT_SETTINGS, saveSettings } from './settings';

/** Start-up failures that a retry can't fix. */
const FINAL_ERROR_REASONS = ['key_missing', 'unsupported_format'];

/** Start-up failures with a status of their own. Any other is `storage_failed`. */
const STATUS_ERROR_REASONS = [...FINAL_ERROR_REASONS, 'load_failed'];

const NO_ROLE = { sharer: null, receiver: null, notifier: null };

/** @type {import('../types/RuntimeTypes').RuntimeState} */
const INITIAL_STATE = {
  ...NO_ROLE,
  status: 'loading',
  settings: DEFAULT_SETTINGS,
  isOffline: false,
  storageProblem: null,
  hasPendingUnlinks: false,
};

/**
 * @param {import('../types/ServiceTypes').Services} services
 * @returns {import('../types/RuntimeTypes').Runtime}
 */
export function createRuntime(services) {
  const store = createStore(() => INITIAL_STATE);
  const i18n = createI18n();
  const roleMutex = new Mutex();
  // Set by `start`.
  let rootScope = null;
  let startTask = null;
  let firstStartAttempt = null;
  let setLanguage = null;
  // Set by each start attempt.
  let core = null;
  let deferredStart = null;
  let roleScope = null;

  function applySettings(settings) {
    store.setState({ settings });
    return setLanguage(
      resolveLanguage(settings.language, services.locale.getLanguageTags()),
    );
  }

  const applySavedSettings = () => applySettings(core.settings.getState());

  async function switchRole(role) {
    const { startRole } = await loadRoles();
    roleScope?.close();
    roleScope = core.scope.createChild();
    const roleCore = { ...core, scope: roleScope };
    return { ...NO_ROLE, ...(await startRole(role, runtime, roleCore)) };
  }

  /** Shows the first screen, and resolves once `loadReceiver` has loaded the chunks. */
  async function deferStart() {
    await applySavedSettings();
    await new Promise(resume => {
      const task = core.scope.createTask('load_receiver', runtime.loadReceiver);
      deferredStart = { task, resume };
      store.setState({ status: 'role_deferred' });
    });
  }

  async function loadState(scope) {
    core = await openCore(runtime, scope);
    scope.addCleanup(core.settings.subscribe(applySettings));
    // Android keeps the process when the system language changes.
    scope.addCleanup(services.visibility.onChange(applySavedSettings));
    if (await canDeferRoles(core)) {
      await deferStart();
    }
    // Stored messages need only the roles, so Firebase is requested second.
    const roles = loadRoles().catch(throwLoadError);
    core.connection.startSignIn();
    const [{ startUnlinkOutbox }] = await Promise.all([
      roles,
      applySavedSettings(),
    ]);
    core.unlinkOutbox = await startUnlinkOutbox(core, hasPendingUnlinks =>
      store.setState({ hasPendingUnlinks }),
    );
    const roleState = await switchRole(core.settings.getState().role);
    if (scope.isClosed()) {
      return;
    }
    store.setState({ ...roleState, status: 'ready' });
    if (services.foregroundService) {
      scope.addCleanup(startForegroundServiceSync(runtime));
    }
  }

  async function attemptStart() {
    const scope = rootScope.createChild();
    try {
      await loadState(scope);
    } catch (error) {
      scope.close();
      await applySettings(store.getState().settings);
      const hasStatus = STATUS_ERROR_REASONS.includes(error.reason);
      store.setState({ status: hasStatus ? error.reason : 'storage_failed' });
      if (!FINAL_ERROR_REASONS.includes(error.reason)) {
        throw error;
      }
    }
  }

  const runtime = {
    services,
    i18n,
    store,
    start() {
      firstStartAttempt ??= new Promise(resolve => {
        rootScope = createScope(services);
        setLanguage = createLanguageSetter(i18n, rootScope);
        startTask = rootScope.createTask('start_runtime', () =>
          attemptStart().finally(resolve),
        );
        startTask.requestRun();
      });
      return firstStartAttempt;
    },
    preloadReceiver: () => deferredStart.task.requestRun(),
    async loadReceiver() {
      if (store.getState().status === 'role_deferred') {
        await Promise.all([loadRoles(), services.loadRelayClient()]).catch(
          throwLoadError,
        );
        deferredStart.resume();
        await startTask.waitUntilIdle();
      }
      return store.getState().receiver;
    },
    stop() {
      rootScope?.close();
      firstStartAttempt = null;
      store.setState(INITIAL_STATE);
    },
    async updateSettings(changes) {
      await saveSettings(core.database, changes);
      await applySavedSettings();
    },
    chooseRole: role =>
      roleMutex.runExclusive(async () => {
        if (role !== core.settings.getState().role) {
          await saveSettings(core.database, { role });
          store.setState(await switchRole(role));
        }
      }),
    async resetDevice() {
      runtime.stop();
      await eraseDevice(services).finally(runtime.start);
    },
    dismissStorageProblem: () => store.setState({ storageProblem: null }),
    getTimeMs: () =>
      core?.serverClock.getTimeMs() ?? services.clock.getTimeMs(),
  };
  return runtime;
}
