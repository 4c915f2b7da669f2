import type { InputFile } from '../src/platform/services';

export function createMemoryInputFile(
  name: string,
  content: string | Uint8Array
): InputFile {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  let offset = 0;

  return {
    name,
    sizeBytes: bytes.length,
    async readBytes(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;

      return chunk;
    },
    close() {}
  };
}
