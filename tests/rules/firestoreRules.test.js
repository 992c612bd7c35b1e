import { readFileSync } from 'node:fs';

import { SCENARIOS_BY_GROUP } from './cases/index.js';
import { createRulesHarness } from './support/rulesHarness.js';

let harness;

beforeAll(async () => {
  harness = await createRulesHarness(readFileSync(`${__dirname}/../../firestore.rules`, 'utf8'));
});
afterAll(() => harness.close());

describe.each(Object.entries(SCENARIOS_BY_GROUP))('%s', (_group, scenarios) => {
  test.each(scenarios.map(({ title, cases }) => [title, cases]))('%s', async (_title, cases) => {
    const outcomes = [];
    for (const testCase of cases) {
      outcomes.push({ name: testCase.name, isAllowed: await harness.runCase(testCase) });
    }
    expect(outcomes).toEqual(cases.map(({ name, isAllowed }) => ({ name, isAllowed })));
  });
});
