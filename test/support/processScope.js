/** Members that return their value synchronously and have no side effect. */
const GETTER_NAMES = [
  'getLanguageTags',
  'getMonotonicMs',
  'getTimeMs',
  'isOnline',
  'isVisible',
];

/** Members that return a function that cancels them. */
const SUBSCRIPTION_PATTERN = /^(on[A-Z]|watch[A-Z]|startTimer$)/;

const createPendingPromise = () => new Promise(() => {});

/**
 * The lifetime of one app process. After `killProcess`, the services that were
 * bound to it ignore calls, settle no promise and call no listener.
 */
export function createProcessScope() {
  const cancelCallbacks = new Set();
  let isAlive = true;

  function trackSubscription(cancelSubscription) {
    cancelCallbacks.add(cancelSubscription);
    return () => {
      cancelCallbacks.delete(cancelSubscription);
      cancelSubscription();
    };
  }

  /** As a `finally` callback, keeps a result from reaching a killed process. */
  function blockIfKilled() {
    return isAlive ? undefined : createPendingPromise();
  }

  function callMember(service, name, args) {
    if (GETTER_NAMES.includes(name)) {
      return service[name](...args);
    }
    if (SUBSCRIPTION_PATTERN.test(name)) {
      return isAlive ? trackSubscription(service[name](...args)) : () => {};
    }
    if (!isAlive) {
      return createPendingPromise();
    }
    const result = service[name](...args);
    return result?.then ? result.finally(blockIfKilled) : result;
  }

  /** Members are looked up on each call, so a later `jest.spyOn` takes effect. */
  function bindService(service) {
    const members = Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function'
        ? (...args) => callMember(service, name, args)
        : member,
    ]);
    return Object.fromEntries(members);
  }

  /** Settles like `callback`, or when the process is killed. */
  function runUntilKilled(callback) {
    if (!isAlive) {
      return undefined;
    }
    return new Promise((resolve, reject) => {
      cancelCallbacks.add(resolve);
      Promise.resolve(callback())
        .then(resolve, reject)
        .finally(() => cancelCallbacks.delete(resolve));
    });
  }

  /** Like `bindService`, and a killed process releases the storage lock. */
  function bindStorage(storage) {
    const boundStorage = bindService(storage);
    return {
      ...boundStorage,
      runExclusive: callback =>
        boundStorage.runExclusive(() => runUntilKilled(callback)),
    };
  }

  return {
    bindService,
    bindServices({ storage, QrScanner, ...services }) {
      const boundServices = Object.entries(services).map(([name, service]) => [
        name,
        service && bindService(service),
      ]);
      return {
        ...Object.fromEntries(boundServices),
        storage: bindStorage(storage),
        QrScanner,
      };
    },
    isAlive: () => isAlive,
    killProcess() {
      isAlive = false;
      cancelCallbacks.forEach(cancelCallback => cancelCallback());
      cancelCallbacks.clear();
    },
  };
}
