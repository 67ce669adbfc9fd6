import { createStore } from 'zustand/vanilla';
import { PERMISSION_STEPS } from '../../src/utils/permissionSteps';

export const SHARER_PERMISSION_NAMES = PERMISSION_STEPS.map(({ name }) => name);
const PERMISSION_NAMES = [...SHARER_PERMISSION_NAMES, 'camera'];

/** The statuses in which the system shows its permission dialog. */
const PROMPTABLE_STATUSES = ['undetermined', 'denied'];

/** A `PermissionService` in which every permission starts as `permissionStatus`. */
export function createFakePermissions({ permissionStatus = 'granted' } = {}) {
  const store = createStore(() =>
    Object.fromEntries(PERMISSION_NAMES.map(name => [name, permissionStatus])),
  );
  const answers = new Map();
  const requestedNames = [];

  const readStatus = name => store.getState()[name];
  const setStatus = (name, status) => store.setState({ [name]: status });

  return {
    getStatus: async name => readStatus(name),
    async requestPermission(name) {
      requestedNames.push(name);
      if (PROMPTABLE_STATUSES.includes(readStatus(name))) {
        setStatus(name, answers.get(name) ?? 'granted');
      }
      return readStatus(name);
    },

    store,
    isGranted: name => readStatus(name) === 'granted',
    setStatus,
    /** Sets the status that the dialog for `name` results in. */
    setAnswer(name, status) {
      answers.set(name, status);
    },
    listRequestedNames: () => [...requestedNames],
  };
}
