import type { Controller } from '../../protocol/controller';
import type { PollField, PollGroup, PollGroupRole } from './poll-plan.types';
import { getFieldKey, isLongIdentifier, type PollTarget } from './poll-targets';

/** Beside healthy PIDs, more refused identifiers than this share requests. */
const MAX_SEPARATE_REFUSED_COUNT = 3;

export interface GroupingOptions {
  controller: Controller;
  maxGroupSize: number;
  /** The keys of the identifiers that both controllers are asked for. */
  sharedKeys: ReadonlySet<number>;
  marker: PollField | null;
}

export function splitIntoChunks<T>(
  items: readonly T[],
  chunkSize: number
): T[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

function createReadGroup(
  controller: Controller,
  role: PollGroupRole,
  fields: readonly PollField[]
): PollGroup {
  const identifiers = fields.map(field => field.identifierHex);

  return {
    controller,
    role,
    request: { kind: 'read', controller, identifiers },
    fields,
    isPriority: false
  };
}

/**
 * Takes the fields of one request from `targets`. A polled reply does not name
 * its controller, so the first field is one that only this controller is asked
 * for: a target where there is one, else the marker.
 */
function takeRequestFields(
  targets: readonly PollTarget[],
  { maxGroupSize, sharedKeys, marker }: GroupingOptions
): PollField[] {
  const isShared = (target: PollTarget): boolean =>
    sharedKeys.has(getFieldKey(target));
  const shared = targets.filter(isShared);
  const unique = targets.filter(target => !isShared(target));
  const firstField = unique.length > 0 ? unique[0] : marker;

  return [
    ...(firstField ? [firstField] : []),
    ...shared,
    ...unique.slice(1)
  ].slice(0, maxGroupSize);
}

function createVerifiedGroups(
  targets: readonly PollTarget[],
  options: GroupingOptions
): PollGroup[] {
  const groups: PollGroup[] = [];
  let remaining = targets;

  function takeGroup(candidates: readonly PollTarget[]): PollGroup {
    const fields = takeRequestFields(candidates, options);
    remaining = remaining.filter(target => !fields.includes(target));

    return createReadGroup(options.controller, 'verified', fields);
  }

  const priorityTargets = targets.filter(target => target.isPriority);

  if (priorityTargets.length > 0) {
    groups.push({ ...takeGroup(priorityTargets), isPriority: true });
  }

  while (remaining.length > 0) {
    groups.push(takeGroup(remaining));
  }

  return groups;
}

/** Packs one controller's targets into requests, the verified ones first. */
export function createReadGroups(
  targets: readonly PollTarget[],
  options: GroupingOptions
): PollGroup[] {
  const selectTargets = (role: PollGroupRole): PollTarget[] =>
    targets.filter(target => target.role === role);
  const createGroups = (
    role: PollGroupRole,
    fields: readonly PollField[],
    groupSize: number
  ): PollGroup[] =>
    splitIntoChunks(fields, groupSize).map(chunk =>
      createReadGroup(options.controller, role, chunk)
    );

  const verified = selectTargets('verified');
  const refused = selectTargets('refused');
  const isLong = (target: PollTarget): boolean =>
    isLongIdentifier(target.identifierHex);
  const refusedGroupSize =
    verified.length > 0 && refused.length > MAX_SEPARATE_REFUSED_COUNT
      ? options.maxGroupSize
      : 1;

  return [
    ...createVerifiedGroups(
      verified.filter(target => !isLong(target)),
      options
    ),
    ...createGroups('verified', verified.filter(isLong), 1),
    ...createGroups('refused', refused, refusedGroupSize),
    ...createGroups('silent', selectTargets('silent'), 1),
    ...createGroups('heartbeat', selectTargets('heartbeat'), 1)
  ];
}
