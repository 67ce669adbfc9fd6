import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createI18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/languages';
import { createScope } from '../utils/scope';
import { openCore } from './core';
import { eraseDevice } from './eraseDevice';
import { startForegroundServiceSync } from './foregroundServiceSync';
import { NO_ROLE, startRole } from './roles';
import { DEFAULT_SETTINGS, saveSettings } from './settings';

/** Start-up failures that another try can't fix. */
const FINAL_ERROR_REASONS = ['key_missing', 'unsupported_format'];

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
  let rootScope = null;
  let firstStartAttempt = null;
  let core = null;
  let roleScope = null;
  let languageChange = null;

  async function applySettings(settings) {
    store.setState({ settings });
    const language = resolveLanguage(
      settings.language,
      services.locale.getLanguageTags(),
    );
    if (language !== languageChange?.language) {
      languageChange = { language, result: i18n.changeLanguage(language) };
    }
    await languageChange.result;
  }

  function switchRole(role) {
    roleScope?.close();
    roleScope = core.scope.createChild();
    return startRole(role, runtime, { ...core, scope: roleScope });
  }

  async function loadState(scope) {
    core = await openCore(runtime, scope);
    scope.addCleanup(core.settings.subscribe(applySettings));
    await applySettings(core.settings.getState());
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
      const isFinal = FINAL_ERROR_REASONS.includes(error.reason);
      store.setState({ status: isFinal ? error.reason : 'storage_failed' });
      if (!isFinal) {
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
        rootScope
          .createTask('start_runtime', () => attemptStart().finally(resolve))
          .requestRun();
      });
      return firstStartAttempt;
    },
    stop() {
      rootScope?.close();
      firstStartAttempt = null;
      store.setState(INITIAL_STATE);
    },
    async updateSettings(changes) {
      await saveSettings(core.database, changes);
      await applySettings(core.settings.getState());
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
