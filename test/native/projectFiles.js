import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readProjectBytes(relativePath) {
  return readFileSync(path.join(__dirname, '../..', relativePath));
}

export function readProjectText(relativePath) {
  return readProjectBytes(relativePath).toString('utf8');
}
