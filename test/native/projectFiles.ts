import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readText(filePath) {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

export function readPngHeader(filePath) {
  const bytes = readFileSync(path.resolve(PROJECT_ROOT, filePath));
  const colorType = bytes[25];
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: colorType === 4 || colorType === 6,
  };
}
