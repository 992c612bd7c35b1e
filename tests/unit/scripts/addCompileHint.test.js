import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addCompileHint } from '../../../scripts/lib/web/addCompileHint.cjs';

const directory = mkdtempSync(path.join(tmpdir(), 'marmar-hint-'));
afterAll(() => rmSync(directory, { recursive: true }));

test('puts the hint first, and keeps each line mapped to its source line', () => {
  const scriptPath = path.join(directory, 'index.js');
  const sourceMap = { version: 3, sources: ['source.js'], names: [], mappings: 'AAAA;AAIA' };
  writeFileSync(scriptPath, 'first();\nsecond();');
  writeFileSync(`${scriptPath}.map`, JSON.stringify(sourceMap));

  addCompileHint(scriptPath);

  const lines = readFileSync(scriptPath, 'utf8').split('\n');
  expect(lines).toEqual(['//# allFunctionsCalledOnLoad', 'first();', 'second();']);
  const shiftedMap = new SourceMap(JSON.parse(readFileSync(`${scriptPath}.map`, 'utf8')));
  expect([1, 2].map((index) => shiftedMap.findEntry(index, 0).originalLine)).toEqual([0, 4]);
});
