import { getExpectedLoadSummary, runSubmissionLoad } from '../../support/runSubmissionLoad.js';

test('numbers duplicate sends from concurrent clients without a gap or repeat', async () => {
  expect(await runSubmissionLoad({ submissionCount: 24, clientCount: 6 })).toEqual(
    getExpectedLoadSummary(24),
  );
});
