import * as fc from 'fast-check';
import { getRowGapsMs } from '../support/differences';
import {
  createEnginePids,
  createRamPids,
  createTransmissionPids,
  getCarValue,
  scriptPid,
  startScenario
} from '../support/link-scenario';
import { SIMULATED_ADAPTER } from '../support/start-runtime';

const RECOVERY_TIMEOUT_MS = 45_000;

const FAULTS = {
  refuseIdentifier: (simulator, pid) =>
    simulator[pid.controller].refuseIdentifier(pid.identifierHex),
  omitIdentifier: (simulator, pid) =>
    simulator[pid.controller].omitIdentifier(pid.identifierHex),
  restoreIdentifier: scriptPid,
  refuseAll: (simulator, pid, isOn) =>
    simulator[pid.controller].setRefusalCode(isOn ? 0x22 : null),
  silence: (simulator, pid, isOn) => simulator[pid.controller].setSilent(isOn),
  pending: (simulator, pid, isOn) =>
    simulator[pid.controller].setResponsePending(isOn ? 300 : null),
  ignition: (simulator, pid, isOn) => simulator.setIgnition(isOn),
  congestion: (simulator, pid, isOn) => simulator.setCongested(isOn),
  dropNotification: simulator => simulator.dropNotification(),
  dropLink: simulator => simulator.dropLink()
};

const scenarioArbitrary = fc.record({
  engineCount: fc.integer({ min: 1, max: 18 }),
  transmissionCount: fc.nat(8),
  ramCount: fc.nat(12),
  sharedCount: fc.nat(3),
  priorityCount: fc.nat(3),
  intervalMs: fc.constantFrom(20, 40, 250),
  mtu: fc.constantFrom(23, 185),
  steps: fc.array(
    fc.record({
      fault: fc.constantFrom(...Object.keys(FAULTS)),
      pidSeed: fc.nat(100),
      isOn: fc.boolean(),
      delayMs: fc.nat(2500)
    }),
    { minLength: 3, maxLength: 10 }
  )
});

function createPids({
  engineCount,
  transmissionCount,
  ramCount,
  sharedCount,
  priorityCount
}) {
  const getOverrides = index => ({
    byteLength: (index % 3) + 2,
    isPriority: index < priorityCount,
    ...(index < sharedCount && { identifierHex: `700${index}` })
  });

  return [
    ...createEnginePids(engineCount, getOverrides),
    ...createTransmissionPids(transmissionCount, getOverrides),
    ...createRamPids(ramCount)
  ];
}

function clearFaults(simulator, pids) {
  simulator.setIgnition(true);
  simulator.setCongested(false);
  pids.forEach(pid => scriptPid(simulator, pid));

  for (const controller of [simulator.engine, simulator.transmission]) {
    controller.setRefusalCode(null);
    controller.setSilent(false);
    controller.setResponsePending(null);
  }
}

test('no sequence of faults gives a wrong value, and every PID recovers', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async options => {
      const pids = createPids(options);
      const expectedValues = pids.map(getCarValue);
      const { runtime, simulator, clock, samples } = await startScenario(pids, {
        preferences: { intervalMs: options.intervalMs },
        simulatorOptions: { link: { mtu: options.mtu } }
      });
      const readPids = pids.filter(pid => pid.mode === '22');
      void runtime.connection.connect(SIMULATED_ADAPTER);
      await clock.advance(1000);

      for (const { fault, pidSeed, isOn, delayMs } of options.steps) {
        FAULTS[fault](simulator, readPids[pidSeed % readPids.length], isOn);
        await clock.advance(delayMs);
      }

      clearFaults(simulator, pids);
      const faultSampleCount = samples.length;
      const hasRecovered = () =>
        samples.length > faultSampleCount + 20 &&
        !samples.at(-1).values.includes(NaN);

      for (
        let elapsedMs = 0;
        elapsedMs < RECOVERY_TIMEOUT_MS && !hasRecovered();
        elapsedMs += 500
      ) {
        await clock.advance(500);
      }

      expect(hasRecovered()).toBe(true);
      expect(
        samples.filter(({ values }) =>
          values.some(
            (value, index) =>
              !Number.isNaN(value) && value !== expectedValues[index]
          )
        )
      ).toEqual([]);
      expect(getRowGapsMs(samples).filter(step => step <= 0)).toEqual([]);
    }),
    { seed: 11, numRuns: 80 }
  );
});
