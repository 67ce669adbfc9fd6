import { remountApp } from '../DevApp';
import { SHARER_PERMISSION_NAMES } from '../fakes/fakePermissions';

/** Resolves with the first state of `store` that satisfies `isExpected`. */
function waitForState(store, isExpected) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state) {
      if (isExpected(state)) {
        unsubscribe();
        resolve(state);
      }
    }
    checkState(store.getState());
  });
}

async function waitForLinkingStep(sharer, step) {
  const { linking } = await waitForState(sharer.store, state =>
    [step, 'failed'].includes(state.linking.step),
  );
  if (linking.step === 'failed') {
    throw new Error(`linking failed with ${linking.errorReason}`);
  }
  return linking;
}

function createLinkCommands(runtime) {
  async function loadRole(role) {
    await runtime.start();
    if (runtime.store.getState()[role] === null) {
      await runtime.chooseRole(role);
    }
    return runtime.store.getState()[role];
  }

  return {
    async showLinkCode() {
      for (const name of SHARER_PERMISSION_NAMES) {
        await runtime.services.permissions.requestPermission(name);
      }
      const sharer = await loadRole('sharer');
      await sharer.refreshPhoneStatus();
      await sharer.createLinkCode();
      return waitForLinkingStep(sharer, 'showing_code');
    },
    async enterLinkCode(linkCode) {
      const receiver = await loadRole('receiver');
      if (receiver.store.getState().link.status !== 'none') {
        await receiver.unlinkDevice();
      }
      await receiver.linkWithCode(linkCode);
    },
    async confirmLink() {
      const sharer = await loadRole('sharer');
      await waitForLinkingStep(sharer, 'confirming');
      await sharer.confirmLink();
      // These commands bypass the screens, which still show the set-up route.
      remountApp();
    },
    async waitForLink() {
      const receiver = await loadRole('receiver');
      await waitForState(
        receiver.store,
        ({ link }) => link.status === 'active',
      );
    },
  };
}

/** The actions that the control panel and browser tests run on a device. */
export function createCommands(runtime, fakes) {
  // Android has no event for these changes; the app would find them at its next poll.
  const refreshPhoneStatus = () =>
    runtime.store.getState().sharer?.refreshPhoneStatus();

  return {
    ...createLinkCommands(runtime),
    callFake: (fakeName, memberName, ...args) =>
      fakes[fakeName][memberName](...args),
    /** Returns how many of `messages` were captured. */
    receiveMessages: messages =>
      messages.map(fakes.sms.receiveSms).filter(Boolean).length,
    async setPermission(name, status) {
      fakes.permissions.setStatus(name, status);
      await refreshPhoneStatus();
    },
    async setBattery(battery) {
      fakes.device.setBattery(battery);
      await refreshPhoneStatus();
    },
    async setSystemStatus(changes) {
      fakes.sms.setSystemStatus(changes);
      await refreshPhoneStatus();
    },
    /** Erases the app's data and the state of the fakes. Reload afterwards. */
    async eraseDevice() {
      await runtime.resetDevice();
      localStorage.clear();
    },
  };
}
