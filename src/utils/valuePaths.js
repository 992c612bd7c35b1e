/**
 * Addresses the parts of a form's values. A path is `[field]`, `[field, key]` or `[field, key,
 * field]`. A list element's key is its `id`, or the element itself if it is not an object. Anything
 * deeper, such as a line's worktop, is one value, and so is a list without unique keys.
 */
import isEqual from 'fast-deep-equal';

const MAX_PATH_LENGTH = 3;

const isObject = (value) => typeof value === 'object' && value !== null;

/** Returns the children of `value` as a Map by key, or null if it is a single value. */
function indexChildren(value) {
  if (!Array.isArray(value)) return isObject(value) ? new Map(Object.entries(value)) : null;
  const children = new Map(value.map((child) => [isObject(child) ? child.id : child, child]));
  return children.size === value.length && !children.has(undefined) ? children : null;
}

/** Returns the children of each version of the value at `path`, or null if one has none. */
export function indexVersions(versions, path) {
  if (path.length === MAX_PATH_LENGTH) return null;
  const childMaps = versions.map(indexChildren);
  return childMaps.includes(null) ? null : childMaps;
}

/** Builds a list or an object, as `template` is, from the `[key, child]` entries that have a child. */
export function buildContainer(template, entries) {
  const definedEntries = entries.filter(([, child]) => child !== undefined);
  return Array.isArray(template)
    ? definedEntries.map(([, child]) => child)
    : Object.fromEntries(definedEntries);
}

export const getPathValue = (value, path) =>
  path.reduce((parent, key) => indexChildren(parent)?.get(key), value);

/** Returns `target` with what `source` holds at `path`. A missing parent is copied or removed whole. */
function copyPathValue(source, target, path) {
  const childMaps = path.length > 0 && indexVersions([source, target], []);
  if (!childMaps) return source;
  const [sourceChildren, targetChildren] = childMaps;
  const [key, ...childPath] = path;
  const child = copyPathValue(sourceChildren.get(key), targetChildren.get(key), childPath);
  return buildContainer(target, [...targetChildren.set(key, child)]);
}

export const copyPathValues = (source, target, paths) =>
  paths.reduce((result, path) => copyPathValue(source, result, path), target);

/** Lists the paths at which two versions differ. The order of a list has no path. */
export function listChangedPaths(firstVersion, secondVersion, path = []) {
  if (isEqual(firstVersion, secondVersion)) return [];
  const childMaps = indexVersions([firstVersion, secondVersion], path);
  if (!childMaps) return [path];
  const [firstChildren, secondChildren] = childMaps;
  return [...new Set([...firstChildren.keys(), ...secondChildren.keys()])].flatMap((key) =>
    listChangedPaths(firstChildren.get(key), secondChildren.get(key), [...path, key]),
  );
}

/** True when `path` equals, contains or lies inside one of `paths`. */
export const hasOverlappingPath = (paths, path) =>
  paths.some((otherPath) =>
    otherPath.every((key, index) => index >= path.length || key === path[index]),
  );

/** Lists `{ path, ownVersion, otherVersion }` wherever the versions differ at one of `paths`. */
export function listDifferences(paths, ownVersion, otherVersion) {
  if (paths.length === 0) return [];
  return listChangedPaths(ownVersion, otherVersion)
    .filter((path) => hasOverlappingPath(paths, path))
    .map((path) => ({ path, ownVersion, otherVersion }));
}
