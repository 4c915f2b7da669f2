import type { AdapterClient } from './adapter-client';
import { getRamListChunkCount } from './outgoing-frames';
import {
  RAM_LIST_VARIANTS,
  type RamListEntry,
  type RamListVariant,
  type UdsFailure
} from './uds';

/** Service, subfunction or format not supported: what stock software says. */
const UNPATCHED_CODES = [0x11, 0x12, 0x13];

export type RamListUploadResult =
  | { kind: 'uploaded'; variant: RamListVariant }
  | { kind: 'mode3eUnpatched' }
  | UdsFailure;

/** The length of a poll's reply: the response id, then every value. */
function getRamListReplyLength(entries: readonly RamListEntry[]): number {
  return entries.reduce((length, entry) => length + entry.byteLength, 1);
}

/** Resolves to null once a poll has confirmed the uploaded list. */
async function uploadVariant(
  client: AdapterClient,
  variant: RamListVariant,
  entries: readonly RamListEntry[]
): Promise<UdsFailure | null> {
  const chunkCount = getRamListChunkCount(variant, entries);

  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const reply = await client.sendRequest({
      kind: 'uploadRamList',
      variant,
      entries,
      chunkIndex
    });

    if (reply.kind !== 'positive') {
      return reply;
    }
  }

  const reply = await client.sendRequest({ kind: 'pollRamList', variant });

  if (reply.kind !== 'positive') {
    return reply;
  }

  return reply.payload.length === getRamListReplyLength(entries)
    ? null
    : { kind: 'noReply' };
}

/** Uploads the mode 3E list with the first variant that the engine accepts. */
export async function uploadRamList(
  client: AdapterClient,
  entries: readonly RamListEntry[]
): Promise<RamListUploadResult> {
  const failures: UdsFailure[] = [];

  for (const variant of RAM_LIST_VARIANTS) {
    const failure = await uploadVariant(client, variant, entries);

    if (!failure) {
      return { kind: 'uploaded', variant };
    }

    failures.push(failure);
  }

  return (
    failures.find(
      failure =>
        failure.kind === 'noReply' || !UNPATCHED_CODES.includes(failure.code)
    ) ?? { kind: 'mode3eUnpatched' }
  );
}
