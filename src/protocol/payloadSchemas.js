import * as v from 'valibot';

const COUNT = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const TIMESTAMP = v.pipe(v.number(), v.finite());
const MESSAGE_ID = v.pipe(v.string(), v.uuid());

/** The fields that describe one SMS, in either direction. */
const SMS_FIELDS = {
  messageId: MESSAGE_ID,
  conversationId: v.string(),
  address: v.string(),
  displayName: v.nullable(v.string()),
  body: v.string(),
  simSlot: v.nullable(COUNT),
  subscriptionId: v.nullable(COUNT),
  createdAt: TIMESTAMP,
};

const STATUS = v.variant('kind', [
  v.object({
    kind: v.literal('reply_status'),
    messageId: MESSAGE_ID,
    attemptNumber: COUNT,
    status: v.picklist(['queued', 'sent', 'delivered', 'failed']),
    failureReason: v.nullable(v.string()),
    // Present while queued, for the receivers that did not write the reply.
    sms: v.nullable(v.object(SMS_FIELDS)),
  }),
  v.object({ kind: v.literal('issues'), issues: v.array(v.string()) }),
  v.object({
    kind: v.literal('contact_name'),
    conversationId: v.string(),
    displayName: v.string(),
  }),
  v.object({
    kind: v.literal('contact_page'),
    pageIndex: COUNT,
    pageCount: COUNT,
    contacts: v.array(v.object({ name: v.string(), address: v.string() })),
  }),
]);

/** The plaintext of each envelope type, and of presence. */
export const PAYLOAD_SCHEMAS = {
  sms_in: v.object(SMS_FIELDS),
  reply: v.object({
    sms: v.object({ ...SMS_FIELDS, simSlot: COUNT, subscriptionId: COUNT }),
    attemptNumber: COUNT,
    sendDeadline: TIMESTAMP,
    resumeCount: COUNT,
  }),
  status: STATUS,
  sim_list: v.object({
    sims: v.array(
      v.object({
        slotIndex: COUNT,
        carrierLabel: v.string(),
        subscriptionId: COUNT,
        regionCode: v.nullable(v.string()),
      }),
    ),
  }),
  pause: v.object({ isPaused: v.boolean(), resumeCount: COUNT }),
  unlink: v.object({}),
  presence: v.object({
    name: v.string(),
    platform: v.picklist(['android', 'ios', 'web']),
    ackedRanges: v.array(v.tuple([COUNT, COUNT])),
    probeCount: COUNT,
    battery: v.nullable(v.object({ percent: COUNT, isCharging: v.boolean() })),
    readMarkers: v.array(
      v.object({
        conversationId: v.string(),
        messageId: MESSAGE_ID,
        createdAt: TIMESTAMP,
        readAt: TIMESTAMP,
      }),
    ),
  }),
};
