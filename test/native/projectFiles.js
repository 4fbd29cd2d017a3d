import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function resolveProjectPath(path) {
  return join(__dirname, '../..', path);
}

export function readProjectFile(path) {
  return readFileSync(resolveProjectPath(path), 'utf8');
}
