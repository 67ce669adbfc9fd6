import { splitIntoChunks } from '../../src/utils/chunks';
import { MINUTE_MS } from '../../src/utils/durations';
import { executeSchedule, generateSchedules } from './commands';
import { createSystem, resetSystem, settleSystem } from './system';

const SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 20);

/** Linking is the slow part, so consecutive schedules share their links. */
const SCHEDULES_PER_SYSTEM = 10;

const NO_VIOLATIONS = {
  lost: [],
  duplicated: [],
  sentTwice: [],
  sentLate: [],
  stillQueued: [],
};

const scheduleGroups = splitIntoChunks(
  generateSchedules({ seed: SEED, runCount: RUN_COUNT }),
  SCHEDULES_PER_SYSTEM,
);
const totals = { smsCount: 0, tapCount: 0, radioCallCount: 0 };

// A violation depends on timing, so a second try could hide it.
jest.retryTimes(0);

afterAll(() => {
  process.stdout.write(
    `${RUN_COUNT} schedules with seed ${SEED}: ${JSON.stringify(totals)}\n`,
  );
});

test.each(scheduleGroups.map(schedules => ({ schedules })))(
  `keeps the delivery guarantees in schedule group $# of seed ${SEED}`,
  async ({ schedules }) => {
    const system = await createSystem();
    for (const schedule of schedules) {
      await executeSchedule(system, schedule);
      const violations = await settleSystem(system);

      // `steps` puts the schedule in the failure message.
      const steps = JSON.stringify(schedule);
      expect({ ...violations, steps }).toEqual({ ...NO_VIOLATIONS, steps });
      Object.entries(system.model.getCounts()).forEach(([name, count]) => {
        totals[name] += count;
      });
      await resetSystem(system);
    }
  },
  10 * MINUTE_MS,
);
