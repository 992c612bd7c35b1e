/** Runs Jest or Playwright and resolves to `{ passedCount, failedCount }`. */
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { CACHE_DIRECTORY, getPackageBinaryPath, startProcess } from './processes.mjs';

const REPORT_PATH = path.join(CACHE_DIRECTORY, `test-report-${process.pid}.json`);
const WORKER_COUNT = Math.min(availableParallelism(), 4);

async function runWithReport(binaryName, args, env, getCounts) {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const exitCode = await startProcess(getPackageBinaryPath(binaryName), args, { env }).exitCode;
  const [passedCount, failedCount] = existsSync(REPORT_PATH)
    ? getCounts(JSON.parse(readFileSync(REPORT_PATH, 'utf8')))
    : [0, 0];
  rmSync(REPORT_PATH, { force: true });
  // A runner that fails outside any test counts as one failure.
  return { passedCount, failedCount: Math.max(failedCount, exitCode === 0 ? 0 : 1) };
}

export function runJest(projectNames, extraArgs) {
  const args = [
    ...extraArgs,
    `--maxWorkers=${WORKER_COUNT}`,
    '--json',
    `--outputFile=${REPORT_PATH}`,
    '--selectProjects',
    ...projectNames,
  ];
  return runWithReport('jest', args, {}, (report) => [
    report.numPassedTests,
    report.numFailedTests + report.numRuntimeErrorTestSuites,
  ]);
}

export function runPlaywright(projectName, baseUrl, extraArgs) {
  const args = [
    'test',
    `--project=${projectName}`,
    '--reporter=list,json',
    '--pass-with-no-tests',
    ...extraArgs,
  ];
  const env = {
    E2E_BASE_URL: baseUrl,
    E2E_EXCLUSIVE: '1',
    E2E_OUTPUT_DIRECTORY: path.join(
      process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
      projectName,
    ),
    PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH,
  };
  return runWithReport('playwright', args, env, ({ stats }) => [
    stats.expected + stats.flaky,
    stats.unexpected,
  ]);
}
