import * as fc from 'fast-check';
import { createProbeCache } from '../../../src/features/sampling/probe-cache';
import { createPollPlan } from '../../../src/features/sampling/poll-plan';
import { MARKER_IDENTIFIERS } from '../../../src/features/sampling/poll-targets';
import {
  createReplyDecoder,
  OMITTED
} from '../../../src/features/sampling/reply-decoder';
import { CONTROLLERS } from '../../../src/protocol/controller';
import { toBytes } from '../../support/hex';
import { createPid, createVariable } from '../../support/pid-factory';

const PROPERTY_OPTIONS = { seed: 22, numRuns: 300 };

// Few identifiers, so that the controllers often share them.
const pidsArbitrary = fc
  .uniqueArray(
    fc.record({
      controller: fc.constantFrom(...CONTROLLERS),
      identifierHex: fc
        .integer({ min: 0x1000, max: 0x1013 })
        .map(key => key.toString(16).toUpperCase()),
      byteLength: fc.integer({ min: 1, max: 4 }),
      isPriority: fc.boolean()
    }),
    {
      minLength: 1,
      maxLength: 30,
      size: 'max',
      selector: pid => pid.controller + pid.identifierHex
    }
  )
  .map(entries =>
    entries.map((entry, index) =>
      createPid({ ...entry, variable: createVariable(index) })
    )
  );

// Data that looks like the identifiers is the likeliest to mislead a parser.
const dataArbitrary = fc.array(fc.constantFrom(0x10, 0x00, 0x01, 0x02), {
  minLength: 11,
  maxLength: 11
});

function createPlan(pids, { hasMarkers = true } = {}) {
  const probeCache = createProbeCache();
  const markers = CONTROLLERS.map(controller => ({
    controller,
    identifierHex: MARKER_IDENTIFIERS[controller],
    byteLength: 11
  }));

  for (const { controller, identifierHex, byteLength } of [
    ...pids,
    ...(hasMarkers ? markers : [])
  ]) {
    probeCache.controllers[controller].resultsByIdentifier.set(identifierHex, {
      kind: 'length',
      byteLength
    });
  }

  return createPollPlan({ pids, intervalMs: 40, stMinByte: 0xf4 }, probeCache);
}

function createReply(fields, data, omissionMask) {
  const bytes = [0x62];
  const offsets = fields.map((field, index) => {
    if (omissionMask & (1 << index)) {
      return OMITTED;
    }

    bytes.push(
      ...toBytes(field.identifierHex),
      ...data.slice(0, field.byteLength)
    );

    return bytes.length - field.byteLength;
  });

  return { payload: Uint8Array.from(bytes), isTruncated: false, offsets };
}

function getVerifiedGroups(plan) {
  return plan.groups.filter(group => group.role === 'verified');
}

test('a plan polls each PID in exactly one request', () => {
  fc.assert(
    fc.property(pidsArbitrary, pids => {
      const pidIndexes = createPlan(pids).groups.flatMap(group =>
        group.fields.flatMap(field => field.pidIndexes)
      );

      expect(pidIndexes.sort((a, b) => a - b)).toEqual([...pids.keys()]);
    }),
    PROPERTY_OPTIONS
  );
});

test('every complete reply is attributed to its request', () => {
  fc.assert(
    fc.property(
      pidsArbitrary,
      dataArbitrary,
      fc.boolean(),
      (pids, data, hasMarkers) => {
        const plan = createPlan(pids, { hasMarkers });
        const decodeReply = createReplyDecoder(plan.groups);

        for (const group of getVerifiedGroups(plan)) {
          const reply = createReply(group.fields, data, 0);

          expect(decodeReply(reply)).toEqual({
            kind: 'values',
            group,
            offsets: reply.offsets
          });
        }
      }
    ),
    PROPERTY_OPTIONS
  );
});

test('a reply with omissions is never attributed to another request', () => {
  fc.assert(
    fc.property(
      pidsArbitrary,
      dataArbitrary,
      fc.nat(255),
      (pids, data, omissionMask) => {
        const plan = createPlan(pids);
        const decodeReply = createReplyDecoder(plan.groups);

        for (const group of getVerifiedGroups(plan)) {
          const reply = createReply(group.fields, data, omissionMask);
          const decoded = decodeReply(reply);

          expect(decoded?.group ?? group).toBe(group);
          expect(decoded?.offsets ?? reply.offsets).toEqual(reply.offsets);
        }
      }
    ),
    PROPERTY_OPTIONS
  );
});

test('arbitrary bytes never give a value outside the payload', () => {
  const payloadArbitrary = fc
    .tuple(
      fc.constantFrom(0x62, 0x62, 0x7e, 0x7f),
      fc.array(fc.oneof(fc.constant(0x10), fc.nat(0x13), fc.nat(255)), {
        maxLength: 12
      })
    )
    .map(([responseId, rest]) => Uint8Array.from([responseId, ...rest]));

  fc.assert(
    fc.property(
      pidsArbitrary,
      fc.array(payloadArbitrary, { minLength: 50 }),
      (pids, payloads) => {
        const decodeReply = createReplyDecoder(createPlan(pids).groups);

        return payloads.every(payload => {
          const { group, offsets = [] } =
            decodeReply({ payload, isTruncated: false }) ?? {};

          return offsets.every(
            (offset, index) =>
              offset === OMITTED ||
              offset + group.fields[index].byteLength <= payload.length
          );
        });
      }
    ),
    PROPERTY_OPTIONS
  );
});

test('without a marker, a shared identifier is read from the engine only', () => {
  const pids = CONTROLLERS.map(controller => createPid({ controller }));

  const plan = createPlan(pids, { hasMarkers: false });

  expect(plan.groups.map(group => group.controller)).toEqual(['engine']);
  expect([...plan.faultsByPidIndex]).toEqual([
    [1, { kind: 'identifierConflict' }]
  ]);
});

test('a truncated reply gives no value, even if it ends between fields', () => {
  const plan = createPlan([createPid(), createPid({ identifierHex: '202A' })]);

  const decoded = createReplyDecoder(plan.groups)({
    payload: toBytes('62 F40C 2EE0'),
    isTruncated: true
  });

  expect(decoded.kind).toBe('unusable');
});
