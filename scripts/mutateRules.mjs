/** `npm run test:rules:mutations`: fails if a weakened copy of firestore.rules passes the tests. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SCENARIOS_BY_GROUP } from '../tests/rules/cases/index.js';
import { createRulesHarness } from '../tests/rules/support/rulesHarness.js';
import { createRuleMutants } from './lib/createRuleMutants.mjs';
import { shiftPorts, startEmulators } from './lib/emulators.mjs';
import { ROOT_DIRECTORY, runScript, ScriptError } from './lib/processes.mjs';

const PORT_OFFSET = 200;

const testCases = Object.values(SCENARIOS_BY_GROUP)
  .flat()
  .flatMap(({ title, cases }) => cases.map((testCase) => ({ ...testCase, title })))
  .map((testCase, index) => ({ ...testCase, index }));

/** Tries the likeliest cases first: denied ones, near the case that the previous mutant failed. */
async function findFailingCase(rules, startIndex) {
  const getDistance = ({ index }) => Math.abs(index - startIndex);
  const orderedCases = testCases.toSorted(
    (first, second) =>
      first.isAllowed - second.isAllowed || getDistance(first) - getDistance(second),
  );
  const harness = await createRulesHarness(rules);
  try {
    for (const testCase of orderedCases) {
      if ((await harness.runCase(testCase)) !== testCase.isAllowed) return testCase;
    }
    return null;
  } finally {
    await harness.close();
  }
}

await runScript(async () => {
  shiftPorts(PORT_OFFSET);
  await startEmulators({ names: ['firestore'] });
  const rules = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
  const baselineFailure = await findFailingCase(rules, 0);
  if (baselineFailure)
    throw new ScriptError(`The unchanged rules fail "${baselineFailure.title}".`);

  const counts = { killed: 0, survived: 0, equivalent: 0 };
  let startIndex = 0;
  for (const mutant of createRuleMutants(rules)) {
    const failingCase = !mutant.isEquivalent && (await findFailingCase(mutant.rules, startIndex));
    let outcome = mutant.isEquivalent ? 'equivalent' : 'survived';
    if (failingCase) {
      outcome = 'killed';
      startIndex = failingCase.index;
    }
    counts[outcome] += 1;
    console.log(
      `${outcome.padEnd(11)}${mutant.description}${failingCase ? ` [${failingCase.title}]` : ''}`,
    );
  }
  console.log(
    `\n${counts.killed} killed, ${counts.survived} survived, ${counts.equivalent} equivalent`,
  );
  return counts.survived === 0 ? 0 : 1;
});
