import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../src/utils/emitter';
import { countSegments } from '../../src/utils/segments';
import { createFakeClock } from './fakeClock';
import { createFakePermissions } from './fakePermissions';
import {
  createDeliveryEvents,
  createResultEvents,
  createSentEvents,
  RESULT_MODES,
} from './fakeRadio';

const CARRIER_LABELS = { 1: 'Northstar', 2: 'Skyline' };

/** Differs from every slot index, so that code which confuses the two fails. */
const FIRST_SUBSCRIPTION_ID = 11;

const INITIAL_STATE = {
  linkIds: [],
  isPaused: false,
  events: [],
  sims: [],
  nextSubscriptionId: FIRST_SUBSCRIPTION_ID,
  radioCalls: [],
  resultMode: 'delivered',
  systemStatus: {
    isAutomaticTimeEnabled: true,
    isBatteryOptimized: false,
    isHibernationEnabled: false,
  },
};

function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

function queueEvents({ store, emitters }, newEvents) {
  for (const event of newEvents) {
    store.setState(({ events }) => ({
      events: [...events, { ...event, eventId: createUuid() }],
    }));
    emitters.eventQueued.emit();
  }
}

function sendSms(phone, request) {
  const { store, permissions } = phone;
  const { sims, radioCalls, resultMode } = store.getState();
  if (!permissions.isGranted('sendSms')) {
    throw createCodedError('ERR_PERMISSION_DENIED', 'SEND_SMS is not granted');
  }
  const sim = sims.find(
    ({ subscriptionId }) => subscriptionId === request.subscriptionId,
  );
  if (!sim) {
    throw createCodedError(
      'ERR_SIM_UNAVAILABLE',
      `subscriptionId ${request.subscriptionId} is not active`,
    );
  }
  const radioCall = {
    ...request,
    simSlot: sim.slotIndex,
    segmentCount: countSegments(request.body).segmentCount,
    resultMode,
  };
  store.setState({ radioCalls: [...radioCalls, radioCall] });
  setTimeout(() => queueEvents(phone, createResultEvents(radioCall)), 0);
}

function receiveSms(phone, sms) {
  const { address, body, simSlot = 1, messageId = createUuid() } = sms;
  const { store, permissions, clock } = phone;
  const { sims, linkIds, isPaused } = store.getState();
  const sim = sims.find(({ slotIndex }) => slotIndex === simSlot);
  if (simSlot !== null && !sim) {
    throw new Error(`simSlot ${simSlot} holds no SIM`);
  }
  if (
    linkIds.length === 0 ||
    isPaused ||
    !permissions.isGranted('receiveSms')
  ) {
    return null;
  }
  queueEvents(phone, [
    {
      type: 'received',
      messageId,
      linkIds,
      address,
      body,
      subscriptionId: sim?.subscriptionId ?? null,
      deviceTimeMs: clock.getTimeMs(),
    },
  ]);
  return messageId;
}

/** @returns {import('../../src/types/SmsTypes').SmsService} */
function createService(phone) {
  const { store, emitters, permissions } = phone;
  return {
    async getCaptureState() {
      const { linkIds, isPaused } = store.getState();
      return { linkIds, isPaused };
    },
    setLinkIds: async linkIds => store.setState({ linkIds: [...linkIds] }),
    setPaused: async isPaused => store.setState({ isPaused }),
    readEvents: async maxCount => store.getState().events.slice(0, maxCount),
    acknowledgeEvents: async eventIds =>
      store.setState(({ events }) => ({
        events: events.filter(({ eventId }) => !eventIds.includes(eventId)),
      })),
    sendSms: async request => sendSms(phone, request),
    listSims: async () =>
      permissions.isGranted('phoneState') ? store.getState().sims : [],
    getSystemStatus: async () => store.getState().systemStatus,
    onEventQueued: emitters.eventQueued.subscribe,
    onPauseChanged: emitters.pauseChanged.subscribe,
    onSimsChanged: emitters.simsChanged.subscribe,
  };
}

function createSimControls({ store, emitters }, regionCode) {
  const listOtherSims = slotIndex =>
    store.getState().sims.filter(sim => sim.slotIndex !== slotIndex);

  function removeSim(slotIndex) {
    store.setState({ sims: listOtherSims(slotIndex) });
    emitters.simsChanged.emit();
  }

  /** Every inserted SIM gets a new `subscriptionId`. */
  function insertSim(slotIndex, fields) {
    const subscriptionId = store.getState().nextSubscriptionId;
    const carrierLabel = CARRIER_LABELS[slotIndex];
    const sims = [
      ...listOtherSims(slotIndex),
      { slotIndex, carrierLabel, subscriptionId, regionCode, ...fields },
    ].sort((first, second) => first.slotIndex - second.slotIndex);
    store.setState({ sims, nextSubscriptionId: subscriptionId + 1 });
    emitters.simsChanged.emit();
  }

  function swapSim(slotIndex, fields) {
    removeSim(slotIndex);
    insertSim(slotIndex, fields);
  }

  return { removeSim, insertSim, swapSim };
}

function createRadioControls(phone) {
  const { store } = phone;
  return {
    /**
     * Takes `{ address, body, simSlot, messageId }`; a null `simSlot` is an
     * unknown SIM. Returns the `messageId`, or null if the SMS was not captured.
     */
    receiveSms: sms => receiveSms(phone, sms),
    listQueuedEvents: () => store.getState().events,
    /** Returns each accepted `SendRequest` with its `simSlot` and `segmentCount`. */
    listRadioCalls: () => store.getState().radioCalls,
    setResultMode(resultMode) {
      if (!(resultMode in RESULT_MODES)) {
        throw new Error(
          `resultMode is ${resultMode}; expected one of ${Object.keys(RESULT_MODES)}`,
        );
      }
      store.setState({ resultMode });
    },
    reportSent: (radioCall, result) =>
      queueEvents(phone, createSentEvents(radioCall, result)),
    reportDelivery: (radioCall, report) =>
      queueEvents(phone, createDeliveryEvents(radioCall, report)),
  };
}

/**
 * An Android phone's SIMs, radio and native event queue. `service` holds the
 * `SmsService` members alone, and `store` holds the state as plain JSON.
 */
export function createFakeSms({
  clock = createFakeClock(),
  permissions = createFakePermissions(),
  simCount = 2,
  regionCode = 'US',
} = {}) {
  const store = createStore(() => INITIAL_STATE);
  const emitters = {
    eventQueued: createEmitter(),
    pauseChanged: createEmitter(),
    simsChanged: createEmitter(),
  };
  const phone = { store, emitters, clock, permissions };
  const service = createService(phone);
  const simControls = createSimControls(phone, regionCode);
  for (let slotIndex = 1; slotIndex <= simCount; slotIndex += 1) {
    simControls.insertSim(slotIndex);
  }

  return {
    ...service,

    service,
    store,
    ...simControls,
    ...createRadioControls(phone),
    setSystemStatus: changes =>
      store.setState(({ systemStatus }) => ({
        systemStatus: { ...systemStatus, ...changes },
      })),
    /** Acts as the Pause or Resume button of the service's notification. */
    setPausedFromNotification(isPaused) {
      store.setState({ isPaused });
      emitters.pauseChanged.emit();
    },
  };
}
