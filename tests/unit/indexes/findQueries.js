/** Finds the Firestore queries that source code builds, in the modular and the chained style. */
import { parseSync, traverse } from '@babel/core';

const CLAUSE_KINDS = ['collection', 'collectionGroup', 'where', 'orderBy'];

export function traverseSource(source, visitor) {
  const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(source, options), visitor);
}

export const getCalleeName = ({ callee }) => (callee.property ?? callee).name;

/** A template such as `map.${key}` stands for any field of that map. */
const getLiteral = ({ value, quasis }) => (quasis ? `${quasis[0].value.cooked}*` : value);

/** `values` holds the literal arguments, with undefined for a computed one. */
function parseClause(node) {
  const kind = getCalleeName(node);
  if (!CLAUSE_KINDS.includes(kind)) return [];
  return [{ kind, node, values: node.arguments.map(getLiteral) }];
}

function findReturnedPaths(functionPath) {
  const body = functionPath.get('body');
  if (!body.isBlockStatement()) return [body];
  return body
    .get('body')
    .filter((statement) => statement.isReturnStatement())
    .map((statement) => statement.get('argument'));
}

/** Returns one list of clauses for each branch that the expression can take. */
function collectClauses(path, ancestors = []) {
  if (!path?.node || ancestors.includes(path.node)) return [[]];
  const collect = (child) => collectClauses(child, [...ancestors, path.node]);
  const combine = (children, ownClauses = []) =>
    children
      .map(collect)
      .filter((branches) => branches.some((clauses) => clauses.length > 0))
      .reduce(
        (heads, tails) => heads.flatMap((head) => tails.map((tail) => [...head, ...tail])),
        [[]],
      )
      .map((clauses) => [...clauses, ...ownClauses]);

  if (path.isCallExpression()) {
    return combine([path.get('callee'), ...path.get('arguments')], parseClause(path.node));
  }
  if (path.isArrayExpression()) return combine(path.get('elements'));
  if (path.isConditionalExpression())
    return [path.get('consequent'), path.get('alternate')].flatMap(collect);
  if (path.isLogicalExpression()) return [path.get('left'), path.get('right')].flatMap(collect);
  if (path.isFunction()) return findReturnedPaths(path).flatMap(collect);
  if (path.isMemberExpression()) return collect(path.get('object'));
  if (path.isSpreadElement()) return collect(path.get('argument'));
  if (path.isVariableDeclarator()) return collect(path.get('init'));
  if (path.isIdentifier()) return collect(path.scope.getBinding(path.node.name)?.path);
  return [[]];
}

/** `unresolvedLines` are those of `where` and `orderBy` calls whose collection was not found. */
export function findQueries(source) {
  const queries = [];
  const clauseNodes = [];
  const resolvedNodes = new Set();
  traverseSource(source, {
    CallExpression(path) {
      clauseNodes.push(...parseClause(path.node).map(({ node }) => node));
      for (const clauses of collectClauses(path)) {
        const collections = clauses.filter(({ kind }) => kind.startsWith('collection'));
        if (collections.length !== 1) continue;
        for (const { node } of clauses) resolvedNodes.add(node);
        const getValues = (clauseKind) =>
          clauses.filter(({ kind }) => kind === clauseKind).map(({ values }) => values);
        queries.push({
          collectionId: collections[0].values.at(-1),
          isGroup: collections[0].kind === 'collectionGroup',
          filters: getValues('where').map(([field, operator]) => ({ field, operator })),
          orders: getValues('orderBy').map(([field, direction = 'asc']) => ({ field, direction })),
        });
      }
    },
  });
  const unresolvedNodes = clauseNodes.filter((node) => !resolvedNodes.has(node));
  return { queries, unresolvedLines: unresolvedNodes.map((node) => node.loc.start.line) };
}
