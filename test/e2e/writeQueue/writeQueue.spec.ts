import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { createTagCode, expect, recordScan, test } from '../support';
import { describeData, editArbitrary, performEdit } from './edits';
import { startStoreRunner } from './storeRunner';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);

const EVENTS = {
  none() {},
  disconnect: (runner) => runner.setConnected(false),
  reconnect: (runner) => runner.setConnected(true),
  loseRequest: (runner) => runner.faults.push('loseRequest'),
  loseResponse: (runner) => runner.faults.push('loseResponse'),
  restart: (runner) => runner.restart(),
  refresh: (runner) => void runner.getActions().refresh(),
};

const stepsArbitrary = fc.array(
  fc.record({
    edit: editArbitrary,
    event: fc.constantFrom(...Object.keys(EVENTS)),
    pauseMs: fc.integer({ min: 2, max: 20 }),
  }),
  { maxLength: 80, size: 'max' },
);

async function drainQueue(runner) {
  runner.faults.length = 0;
  runner.setConnected(true);
  await expect(async () => {
    await runner.getActions().refresh();
    expect(runner.getState().queue).toEqual([]);
  }).toPass({ timeout: 20_000, intervals: [20] });
}

async function checkSteps(owner, steps) {
  const { tagCode } = await owner.createTaggedItem();
  await recordScan(tagCode, { message: 'It is at belt 4' });
  const tagCodes = [tagCode, createTagCode()];

  // The reference never connects, so it shows the edits in order and nothing else.
  const [runner, reference] = await Promise.all([startStoreRunner(owner), startStoreRunner(owner)]);
  reference.setConnected(false);
  const describeView = (source) => describeData(source.getState().view);

  try {
    for (const { edit, event, pauseMs } of steps) {
      await performEdit(reference, edit, tagCodes);
      await performEdit(runner, edit, tagCodes);
      await EVENTS[event](runner);
      await sleep(pauseMs);
      expect(describeView(runner), `the view after ${edit.name}`).toEqual(describeView(reference));
    }
    await drainQueue(runner);

    const newDevice = await startStoreRunner(owner);
    await newDevice.stop();
    expect(describeView(newDevice), "the server's data").toEqual(describeView(reference));
  } finally {
    await Promise.all([runner.stop(), reference.stop()]);
  }
}

test('after random edits, disconnections, lost responses and restarts, the server has what the user saw', async ({
  createOwner,
}) => {
  test.setTimeout(RUN_COUNT * 30_000);
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => checkSteps(await createOwner(), steps)),
    // Shrinking is unreliable, because the timing of a real server differs between runs.
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, includeErrorInReport: true },
  );
});
