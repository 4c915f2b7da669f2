import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';
import type { InputFile } from '../../src/platform/services';

export function openInputFile(path: string): InputFile {
  const descriptor = openSync(path, 'r');

  return {
    name: basename(path),
    sizeBytes: fstatSync(descriptor).size,
    async readBytes(maxByteCount) {
      const buffer = new Uint8Array(maxByteCount);

      return buffer.subarray(0, readSync(descriptor, buffer));
    },
    close: () => closeSync(descriptor)
  };
}
