import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

export function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8'));
}

export function hasFile(relativePath) {
  return existsSync(path.join(ROOT_DIRECTORY, relativePath));
}

export function readIndex(collection) {
  return readJson(`src/data/${collection}/index.json`);
}

export function readIds(collection) {
  return readIndex(collection).map((record) => record.id);
}

export function readTexts(collection, language) {
  return readJson(`src/data/${collection}/${language}.json`);
}

/** Returns `[path, value]` for each leaf of a JSON value, with dot-separated paths. */
export function listLeaves(value, parentPath = '') {
  if (value === null || typeof value !== 'object') return [[parentPath, value]];
  return Object.entries(value).flatMap(([key, child]) =>
    listLeaves(child, parentPath ? `${parentPath}.${key}` : key),
  );
}

/** Returns the sorted, distinct `{{placeholder}}` names in `text`. */
export function listPlaceholders(text) {
  return [...new Set([...text.matchAll(/\{\{(\w+)\}\}/g)].map((match) => match[1]))].sort();
}

export function listTermIds(text) {
  return [...text.matchAll(/\[\[([^\]|]+)/g)].map((match) => match[1]);
}
