/** When one of these fails, run `npm run lock:functions`. */
import { readSource } from './sourceFiles.js';

const readJson = (filePath) => JSON.parse(readSource(filePath));
const { packages } = readJson('functions/package-lock.json');

test.each(['', 'domain'])('has the dependencies of functions/%s', (directory) => {
  const { dependencies } = readJson(`functions/${directory}/package.json`);
  expect(packages[directory].dependencies).toEqual(dependencies);
});

test('locks only package versions that the workspace is tested with', () => {
  const testedHashes = Object.values(readJson('package-lock.json').packages).map(
    ({ integrity }) => integrity,
  );
  expect(
    Object.keys(packages).filter((name) => !testedHashes.includes(packages[name].integrity)),
  ).toEqual([]);
});

test("names no registry, and has sharp's binaries for the functions' runtime", () => {
  expect(Object.values(packages).flatMap(({ resolved }) => resolved ?? [])).toEqual(['domain']);
  expect(packages).toHaveProperty(['node_modules/@img/sharp-linux-x64']);
  expect(packages).toHaveProperty(['node_modules/@img/sharp-libvips-linux-x64']);
});
