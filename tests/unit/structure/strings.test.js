import { traverse } from '@babel/core';

import { getErrorText, strings } from '../../../src/i18n/index.js';
import { listSourceFiles, parseSource, readSource } from './sourceFiles.js';

const CLIENT_FILES = ['app', 'src'].flatMap(listSourceFiles);

/** Returns the static part of each `strings.a.b[c]` expression, such as ['a', 'b']. */
function listReferences(filePath) {
  const references = [];
  traverse(parseSource(filePath), {
    MemberExpression(nodePath) {
      if (nodePath.node.object.name !== 'strings') return;
      const keys = [];
      for (
        let current = nodePath;
        current.isMemberExpression({ computed: false });
        current = current.parentPath
      ) {
        keys.push(current.node.property.name);
      }
      references.push(keys);
    },
  });
  return references;
}

function listKeyPaths(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    value.constructor === Object ? listKeyPaths(value, `${prefix}${key}.`) : `${prefix}${key}`,
  );
}

const references = CLIENT_FILES.filter((filePath) =>
  readSource(filePath).includes('strings.'),
).flatMap(listReferences);

test('every referenced string exists', () => {
  const missingReferences = references.filter(
    (keys) => keys.reduce((table, key) => table?.[key], strings) === undefined,
  );
  expect(missingReferences.map((keys) => keys.join('.'))).toEqual([]);
});

test('every string is referenced', () => {
  const prefixes = references.map((keys) => `${keys.join('.')}.`);
  expect(
    listKeyPaths(strings).filter(
      (keyPath) =>
        !prefixes.some(
          (prefix) => `${keyPath}.`.startsWith(prefix) || prefix.startsWith(`${keyPath}.`),
        ),
    ),
  ).toEqual([]);
});

describe('error texts', () => {
  const logicSource = [
    ...CLIENT_FILES,
    ...['functions/src', 'functions/domain'].flatMap(listSourceFiles),
  ]
    .filter((filePath) => !filePath.includes('i18n'))
    .map(readSource)
    .join('\n');

  test('every DomainError code has one', () => {
    const codes = [...logicSource.matchAll(/new DomainError\(\s*'([\w-]+)'/g)].map(
      ([, code]) => code,
    );
    expect(codes.filter((code) => !(code in strings.errors))).toEqual([]);
  });

  test('every code in the domain package has one', () => {
    const domainSource = listSourceFiles('functions/domain').map(readSource).join('\n');
    const codes = domainSource.match(/(?<=(?<!from )')[a-z]+(?:-[a-z]+)+(?=')/g);
    expect(codes.filter((code) => !(code in strings.errors))).toEqual([]);
  });

  test('a Firestore read without a connection is reported as a connection failure', () => {
    expect(getErrorText({ code: 'unavailable' })).toBe(strings.errors.unreachable);
  });

  test('every one belongs to a code in use', () => {
    expect(
      Object.keys(strings.errors).filter((code) => !logicSource.match(`['"]${code}['"]`)),
    ).toEqual([]);
  });
});
