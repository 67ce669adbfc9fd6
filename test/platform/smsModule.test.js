import { readFileSync } from 'node:fs';
import { createFakeForegroundService } from '../../dev/fakes/fakeForegroundService';
import { createFakeSms } from '../../dev/fakes/fakeSms';
import { ForegroundServiceModule, SmsModule } from '../../modules/sms';
import { createForegroundService } from '../../src/platform/foregroundService';
import { HEADLESS_TASK_KEY } from '../../src/platform/headlessTask';
import { createSmsService } from '../../src/platform/sms';
import {
  listMatches,
  readKotlinFile,
  readModuleDefinition,
} from './kotlinSource';

jest.mock('expo', () => ({
  requireOptionalNativeModule:
    jest.requireActual('./kotlinSource').createNativeModuleMock,
}));

const MAP_KEY_PATTERN = /"(\w+)" to\s/g;
const RECORD_FIELD_PATTERN = /@Field val (\w+)/g;

/** Returns the property names of typedefs in SmsTypes.js. */
function readTypeProperties(...typeNames) {
  const comments = readFileSync(
    require.resolve('../../src/types/SmsTypes'),
    'utf8',
  ).split('*/');
  const typedefs = comments.filter(comment =>
    typeNames.includes(comment.match(/@typedef \{object\} (\w+)/)?.[1]),
  );
  return new Set(listMatches(typedefs.join(''), /@property \{.*?\} (\w+)/g));
}

describe.each([
  {
    moduleName: 'Sms',
    typeName: 'SmsService',
    nativeModule: SmsModule,
    service: createSmsService(),
    fake: createFakeSms().service,
  },
  {
    moduleName: 'ForegroundService',
    typeName: 'ForegroundService',
    nativeModule: ForegroundServiceModule,
    service: createForegroundService(),
    fake: createFakeForegroundService().service,
  },
])('$moduleName', ({ moduleName, typeName, nativeModule, service, fake }) => {
  const { functionNames, eventNames } = readModuleDefinition(moduleName);
  const kotlinMembers = new Set([...functionNames, ...eventNames]);

  test('the wrapper has the members of the Kotlin module', () => {
    expect(new Set(Object.keys(service))).toEqual(kotlinMembers);
  });

  test('the fake has the members of the Kotlin module', () => {
    expect(new Set(Object.keys(fake))).toEqual(kotlinMembers);
  });

  test('the type has the members of the Kotlin module', () => {
    expect(readTypeProperties(typeName)).toEqual(kotlinMembers);
  });

  test.each(functionNames)('%s passes its arguments to Kotlin', async name => {
    const callArguments = Array(service[name].length).fill('argument');
    nativeModule[name].mockResolvedValue([]);

    await service[name](...callArguments);

    expect(nativeModule[name]).toHaveBeenLastCalledWith(...callArguments);
  });

  test.each(eventNames)('%s calls a listener until it unsubscribes', name => {
    const listener = jest.fn();
    const unsubscribe = service[name](listener);

    nativeModule.emitEvent(name);
    unsubscribe();
    nativeModule.emitEvent(name);

    expect(listener.mock.calls).toEqual([[]]);
  });
});

describe('values that cross the bridge', () => {
  test.each([
    ['SendRequest', 'telephony/SmsSender.kt', RECORD_FIELD_PATTERN],
    ['ServiceNotification', 'ForegroundServiceModule.kt', RECORD_FIELD_PATTERN],
    ['SystemStatus', 'SmsModule.kt', MAP_KEY_PATTERN],
  ])('%s has the same fields in %s', (typeName, fileName, pattern) => {
    const fieldNames = listMatches(readKotlinFile(fileName), pattern);

    expect(new Set(fieldNames)).toEqual(readTypeProperties(typeName));
  });

  test('the capture state and a received event have the fields of their types', () => {
    const fieldNames = listMatches(
      readKotlinFile('storage/CaptureState.kt'),
      MAP_KEY_PATTERN,
    );

    expect(new Set([...fieldNames, 'eventId'])).toEqual(
      readTypeProperties('CaptureState', 'ReceivedEvent'),
    );
  });

  test('result events have the same fields in Kotlin and in the fake', () => {
    const fakeSms = createFakeSms();
    const radioCall = {
      messageId: 'message',
      attemptNumber: 1,
      segmentCount: 1,
    };
    fakeSms.reportSent(radioCall);
    fakeSms.reportDelivery(radioCall);

    const fieldNames = listMatches(
      readKotlinFile('telephony/SendResultReceiver.kt'),
      MAP_KEY_PATTERN,
    );

    expect(new Set([...fieldNames, 'eventId'])).toEqual(
      new Set(fakeSms.listQueuedEvents().flatMap(Object.keys)),
    );
  });

  test('Kotlin starts the headless task that JavaScript registers', () => {
    expect(readKotlinFile('service/HeadlessTask.kt')).toContain(
      `TASK_KEY = "${HEADLESS_TASK_KEY}"`,
    );
  });
});

describe('listSims', () => {
  function listSimsWith(fields) {
    SmsModule.listSims.mockResolvedValue([
      {
        subscriptionId: 7,
        simSlotIndex: 1,
        displayName: 'Jazz',
        carrierName: 'No service',
        countryIso: 'pk',
        ...fields,
      },
    ]);
    return createSmsService().listSims();
  }

  test('converts a subscription to a SIM slot', async () => {
    expect(await listSimsWith({})).toEqual([
      {
        slotIndex: 2,
        carrierLabel: 'Jazz',
        subscriptionId: 7,
        regionCode: 'PK',
      },
    ]);
  });

  test.each(['', null])('reports the country %p as null', async countryIso => {
    const [sim] = await listSimsWith({ countryIso });

    expect(sim.regionCode).toBeNull();
  });

  test.each([
    ['Zong', 'Zong'],
    [null, ''],
  ])(
    'labels an unnamed SIM of carrier %p as %p',
    async (carrierName, expectedLabel) => {
      const [sim] = await listSimsWith({ displayName: null, carrierName });

      expect(sim.carrierLabel).toBe(expectedLabel);
    },
  );

  test.each([-1, 2])(
    'omits a subscription with simSlotIndex %i',
    async simSlotIndex => {
      expect(await listSimsWith({ simSlotIndex })).toEqual([]);
    },
  );
});
