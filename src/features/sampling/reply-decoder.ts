import type { PolledReply } from '../../protocol/adapter-client';
import {
  isResponsePending,
  parseNegativeCode,
  RAM_LIST_RESPONSE_ID,
  RAM_LIST_SERVICE_ID,
  READ_RESPONSE_ID,
  READ_SERVICE_ID,
  readIdentifierKey
} from '../../protocol/uds';
import type { PollGroup } from './poll-plan.types';
import { getFieldKey } from './poll-targets';

/** The offset of a field that a reply leaves out. */
export const OMITTED = -1;

export type DecodedReply =
  /** `offsets` has the payload offset of each of the group's fields. */
  | { kind: 'values'; group: PollGroup; offsets: readonly number[] }
  /** An answer to `group` from which no value can be taken. */
  | { kind: 'unusable'; group: PollGroup }
  /** A refusal, or a reply that either controller could have sent. */
  | { kind: 'unattributed'; candidates: readonly PollGroup[] }
  | { kind: 'pending' };

type ReplyBytes = Pick<PolledReply, 'payload' | 'isTruncated'>;

interface Route {
  group: PollGroup;
  fieldKeys: readonly number[];
}

function indexRoutes(groups: readonly PollGroup[]): Map<number, Route[]> {
  const routesByKey = new Map<number, Route[]>();

  for (const group of groups.filter(({ request }) => request.kind === 'read')) {
    const route = { group, fieldKeys: group.fields.map(getFieldKey) };

    for (const key of route.fieldKeys) {
      routesByKey.set(key, [...(routesByKey.get(key) ?? []), route]);
    }
  }

  return routesByKey;
}

/** Returns null unless the fields account for exactly the whole payload. */
function findOffsets(route: Route, payload: Uint8Array): number[] | null {
  const { fields } = route.group;
  const offsets: number[] = [];
  let offset = 1;

  for (let index = 0; index < fields.length; index += 1) {
    if (
      offset + 2 <= payload.length &&
      readIdentifierKey(payload, offset) === route.fieldKeys[index]
    ) {
      offset += fields[index].identifierHex.length / 2;
      offsets.push(offset);
      offset += fields[index].byteLength;
    } else {
      offsets.push(OMITTED);
    }
  }

  return offset === payload.length ? offsets : null;
}

/**
 * An unprobed length is safe only where the reply's own length confirms it,
 * which takes a request with one identifier.
 */
function hasReliableLengths({ role, fields }: PollGroup): boolean {
  return role === 'verified' || (role === 'refused' && fields.length === 1);
}

function hasOneController(routes: readonly Route[]): boolean {
  const { controller } = routes[0].group;

  return routes.every(route => route.group.controller === controller);
}

function createReadDecoder(
  groups: readonly PollGroup[]
): (reply: ReplyBytes) => DecodedReply | null {
  const routesByKey = indexRoutes(groups);

  return ({ payload, isTruncated }) => {
    const routes = routesByKey.get(readIdentifierKey(payload, 1));

    if (!routes || payload.length < 3) {
      return null;
    }

    if (hasOneController(routes)) {
      // Several routes mean a marker: the fields after it select one.
      const matches = routes.flatMap(route => {
        const offsets =
          !isTruncated && hasReliableLengths(route.group)
            ? findOffsets(route, payload)
            : null;

        return offsets ? [{ group: route.group, offsets }] : [];
      });

      if (matches.length === 1) {
        return { kind: 'values', ...matches[0] };
      }

      if (routes.length === 1) {
        return { kind: 'unusable', group: routes[0].group };
      }
    }

    return {
      kind: 'unattributed',
      candidates: routes.map(route => route.group)
    };
  };
}

function createRamListDecoder(
  group: PollGroup
): (reply: ReplyBytes) => DecodedReply {
  const offsets: number[] = [];
  let replyLength = 1;

  for (const field of group.fields) {
    offsets.push(replyLength);
    replyLength += field.byteLength;
  }

  return ({ payload, isTruncated }) =>
    !isTruncated && payload.length === replyLength
      ? { kind: 'values', group, offsets }
      : { kind: 'unusable', group };
}

/**
 * Returns a function that attributes a polled reply to one of `groups` and
 * locates its values. It returns null for bytes that answer none of them.
 */
export function createReplyDecoder(
  groups: readonly PollGroup[]
): (reply: ReplyBytes) => DecodedReply | null {
  const decodeRead = createReadDecoder(groups);
  const ramListGroup = groups.find(
    ({ request }) => request.kind === 'pollRamList'
  );
  const decodeRamList = ramListGroup && createRamListDecoder(ramListGroup);

  function decodeNegative(payload: Uint8Array): DecodedReply | null {
    if (isResponsePending(payload)) {
      return { kind: 'pending' };
    }

    if (parseNegativeCode(payload, READ_SERVICE_ID) !== null) {
      return { kind: 'unattributed', candidates: [] };
    }

    return parseNegativeCode(payload, RAM_LIST_SERVICE_ID) !== null &&
      ramListGroup
      ? { kind: 'unusable', group: ramListGroup }
      : null;
  }

  return reply => {
    switch (reply.payload[0]) {
      case READ_RESPONSE_ID:
        return decodeRead(reply);
      case RAM_LIST_RESPONSE_ID:
        return decodeRamList?.(reply) ?? null;
      default:
        return decodeNegative(reply.payload);
    }
  };
}
