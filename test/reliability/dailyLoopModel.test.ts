import * as fc from 'fast-check';

import { commandArbitrary, createModel } from './dailyLoopModel';

const SEED = Number(process.env.MODEL_SEED ?? 2027);
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 20);
const TIMEOUT_PER_SEQUENCE_MS = 5000;

it(
  'loses or doubles no sighting, opens no date twice and keeps notifications in step with reminders',
  async () => {
    let openedPackCount = 0;

    await fc.assert(
      fc.asyncProperty(
        fc.array(commandArbitrary, { minLength: 10, maxLength: 24 }),
        async (commands) => {
          const model = await createModel();
          for (const command of commands) await model.runCommand(command);
          openedPackCount += model.openedDates.length;
        },
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    );

    expect(openedPackCount).toBeGreaterThan(SEQUENCE_COUNT);
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
