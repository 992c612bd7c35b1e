/** The emulator does not enforce indexes, so they are compared with the queries in the source. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fieldOverrides, indexes } from '../../../firestore.indexes.json';
import { findQueries, getCalleeName, traverseSource } from './findQueries.js';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const DIRECTIONS = { ASCENDING: 'asc', DESCENDING: 'desc' };
const MODE_BY_EQUALITY_OPERATOR = {
  '==': 'asc',
  in: 'asc',
  'array-contains': 'contains',
  'array-contains-any': 'contains',
};

function readSources(directory, pattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .map((name) => path.join(directory, name))
    .map((filePath) => ({
      filePath,
      source: readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'),
    }))
    .filter(({ source }) => pattern.test(source));
}

/** `createRequestQuery` filters by the defined keys of an object, so every subset is a query. */
function findRequestFilterFields() {
  const fieldSets = [];
  for (const { source } of readSources('src', /\.watchRequestPage\(|\bfilter: \{/)) {
    traverseSource(source, {
      ObjectExpression({ node, parent, key }) {
        const isArgument =
          key === 0 && parent.callee && getCalleeName(parent) === 'watchRequestPage';
        if (!isArgument && parent.key?.name !== 'filter') return;
        const addField = (subsets, property) => [
          ...subsets,
          ...subsets.map((fields) => [...fields, property.key?.name]),
        ];
        fieldSets.push(...node.properties.reduce(addField, [[]]));
      },
    });
  }
  return fieldSets;
}

const requestFilterFields = findRequestFilterFields();

function expandRequestFilter(query) {
  if (!query.filePath.endsWith('requestApi.js') || query.filters.every(({ field }) => field))
    return [query];
  return requestFilterFields.map((fields) => ({
    ...query,
    filters: query.filters.flatMap((filter) =>
      filter.field ? filter : fields.map((field) => ({ ...filter, field })),
    ),
  }));
}

const formatIndex = (collectionId, isGroup, fields) =>
  `${isGroup ? '**/' : ''}${collectionId}: ${fields.join(', ')}`;

/** Returns the index that `query` needs, or null when the automatic single-field indexes serve it. */
function getRequiredIndex({ collectionId, isGroup, filters, orders }) {
  const equalityFields = filters
    // Documents are stored in the order of their keys, so a lookup by key needs no index.
    .filter(({ field, operator }) => field !== '__name__' && operator in MODE_BY_EQUALITY_OPERATOR)
    .map(({ field, operator }) => `${field} ${MODE_BY_EQUALITY_OPERATOR[operator]}`);
  const directionsByField = new Map(orders.map(({ field, direction }) => [field, direction]));
  // Every ascending index already ends in the document id.
  if (directionsByField.get('__name__') === 'asc') directionsByField.delete('__name__');
  for (const { field, operator } of filters) {
    if (!(operator in MODE_BY_EQUALITY_OPERATOR) && !directionsByField.has(field))
      directionsByField.set(field, 'asc');
  }
  const fields = [...equalityFields, ...[...directionsByField].map((entry) => entry.join(' '))];
  const isComposite = directionsByField.size > 0 && fields.length > 1;
  return isComposite || (isGroup && fields.length > 0)
    ? formatIndex(collectionId, isGroup, fields)
    : null;
}

const listRequiredIndexes = (queryList) =>
  [...new Set(queryList.map(getRequiredIndex).filter(Boolean))].sort();

const files = ['src/services', 'functions/src']
  .flatMap((directory) => readSources(directory, /\b(where|orderBy)\(/))
  .map(({ filePath, source }) => ({ filePath, ...findQueries(source) }));
const queries = files
  .flatMap((file) => file.queries.map((query) => ({ ...query, filePath: file.filePath })))
  .flatMap(expandRequestFilter);
const getFields = ({ filters, orders }) => [...filters, ...orders].map(({ field }) => field);

test('declares exactly the composite and collection group indexes that the queries need', () => {
  const declaredIndexes = indexes.map(({ collectionGroup, queryScope, fields }) =>
    formatIndex(
      collectionGroup,
      queryScope === 'COLLECTION_GROUP',
      fields.map(({ fieldPath, order }) => `${fieldPath} ${DIRECTIONS[order] ?? 'contains'}`),
    ),
  );
  // Firestore takes an index of one field only as a field override.
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, ...override }) =>
    override.indexes
      .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
      .map(({ order }) =>
        formatIndex(collectionGroup, true, [`${fieldPath} ${DIRECTIONS[order]}`]),
      ),
  );
  expect([...declaredIndexes, ...singleFieldIndexes].sort()).toEqual(listRequiredIndexes(queries));
});

test('declares the TTL policy of notifications', () => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'notifications',
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});

test('queries no field that is exempt from indexing', () => {
  const exemptions = fieldOverrides.filter((override) => override.indexes.length === 0);
  const usesExemptField = (query) =>
    exemptions.some(
      ({ collectionGroup, fieldPath }) =>
        (query.collectionId ?? collectionGroup) === collectionGroup &&
        getFields(query).some((field) => `${field}.`.startsWith(`${fieldPath}.`)),
    );
  expect(queries.filter(usesExemptField)).toEqual([]);
});

test('resolves the collection and the field of every where and orderBy call', () => {
  expect(
    files.flatMap(({ filePath, unresolvedLines }) =>
      unresolvedLines.map((line) => `${filePath}:${line}`),
    ),
  ).toEqual([]);
  expect(queries.filter((query) => getFields(query).includes(undefined))).toEqual([]);
});

test.each([
  ["db.collection('a').where('x', '==', 1).where('y', '==', 1)", []],
  ["db.collection('a').where(`x.${key}`, '==', 1).orderBy('__name__')", []],
  ["query(collection(db, 'a'), where('x', '>', 1), orderBy('x', 'desc'))", []],
  ["db.collection('a').where('y', '>', 1).where('x', 'in', list)", ['a: x asc, y asc']],
  [
    "const base = db.collection('a'); (flag ? base.where('x', '==', 1) : base.where('y', '==', 1)).orderBy('z')",
    ['a: x asc, z asc', 'a: y asc, z asc'],
  ],
  [
    "const build = (...rest) => query(collection(db, 'a', id, 'b'), orderBy('z', 'desc'), ...rest); build(where('x', 'array-contains', 1))",
    ['b: x contains, z desc'],
  ],
])('derives the indexes of %s', (source, expected) => {
  expect(listRequiredIndexes(findQueries(source).queries)).toEqual(expected);
});
