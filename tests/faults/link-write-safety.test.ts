import * as fc from 'fast-check';
import { toHex } from '../support/hex';
import { createPid, createVariable } from '../support/pid-factory';
import { SIMULATED_ADAPTER, startRuntime } from '../support/start-runtime';

const LIST_ADDRESS = 0xb001e700;
const MAX_LIST_BYTE_COUNT = 501;

const hexArbitrary = byteCount =>
  fc.uint8Array({ minLength: byteCount, maxLength: byteCount }).map(toHex);

// This includes PIDs that the editor and the importer would refuse.
const pidArbitrary = fc.record({
  mode: fc.constantFrom('22', '3E'),
  controller: fc.constantFrom('engine', 'engine', 'transmission'),
  identifierHex: fc.oneof(
    { weight: 4, arbitrary: hexArbitrary(4) },
    hexArbitrary(2),
    hexArbitrary(3),
    fc.constantFrom('F40C', '2104', 'F187', 'F189', '1003', '1101', 'B001E700'),
    fc.string()
  ),
  byteLength: fc.integer({ min: 0, max: 5 }),
  isPriority: fc.boolean()
});

const scenarioArbitrary = fc.record({
  pids: fc.oneof(
    fc.array(pidArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(
      fc.record({ mode: fc.constant('3E'), identifierHex: hexArbitrary(4) }),
      { minLength: 95, maxLength: 130 }
    )
  ),
  intervalMs: fc.integer({ min: 20, max: 1000 }),
  stMinByte: fc.integer({ min: -1, max: 0x101 }),
  mtu: fc.constantFrom(23, 64, 185, 517),
  patch: fc.constantFrom('3E02', '3E32', 'none')
});

function isSafeUpload(payloadHex) {
  const match = /^3E(?:02|32)(.{8})(.{4})(.+)$/.exec(payloadHex);

  if (!match) {
    return false;
  }

  const offset = parseInt(match[1], 16) - LIST_ADDRESS;
  const byteCount = parseInt(match[2], 16);

  return (
    offset >= 0 &&
    offset + byteCount <= MAX_LIST_BYTE_COUNT &&
    byteCount === match[3].length / 2
  );
}

function isSafeFrame({ flags, rxId, txId, payloadHex }) {
  const isEngine = rxId === 0x7e8 && txId === 0x7e0;
  const isTransmission = rxId === 0x7e9 && txId === 0x7e1;

  if (flags === 0x00 || flags === 0x04) {
    const isRamListForm =
      ['3E04B001E700FFFF', '3E33B001E700'].includes(payloadHex) ||
      isSafeUpload(payloadHex);

    return payloadHex.startsWith('22')
      ? isEngine || isTransmission
      : isEngine && isRamListForm;
  }

  return [0x81, 0x83, 0x84].includes(flags)
    ? payloadHex.length === 4
    : [0x01, 0x02, 0xc3, 0xd5].includes(flags) && payloadHex === '';
}

test('no PID list or setting makes the app send an unsafe frame', async () => {
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      async ({ pids, intervalMs, stMinByte, mtu, patch }) => {
        const { runtime, simulator, clock } = await startRuntime({
          preferences: { intervalMs, stMinByte },
          simulatorOptions: { link: { mtu } }
        });
        simulator.setMode3ePatch(patch);
        runtime.pidList.store.setState({
          pids: pids.map((pid, index) =>
            createPid({ ...pid, variable: createVariable(index) })
          )
        });

        void runtime.connection.connect(SIMULATED_ADAPTER);
        await clock.advance(12_000);

        const frames = simulator.getReceivedFrames();
        expect(frames.map(frame => frame.flags)).toContain(0x01);
        expect(frames.filter(frame => !isSafeFrame(frame))).toEqual([]);
      }
    ),
    { seed: 5, numRuns: 60 }
  );
});
