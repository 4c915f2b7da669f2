import { STARTER_PIDS } from '../../../src/features/dashboard/starter-pids';
import { assignRoles } from '../../../src/features/analysis/channel-roles';
import { startRuntime } from '../../support/start-runtime';

/** By PID variable: the car's quantity and the value that it is held at. */
const CAR_VALUES = {
  r: ['engineRpm', 5720],
  p: ['pedalPercent', 75],
  l: ['lambda', 0.8125],
  ls: ['lambdaTarget', 0.8],
  iat: ['intakeCelsius', 42],
  ign: ['ignitionDegrees', -3.75],
  ka: ['knock1Degrees', -0.75],
  kb: ['knock2Degrees', -1.5],
  kc: ['knock3Degrees', -2.25],
  kd: ['knock4Degrees', -3],
  put: ['chargeKpa', 262],
  pus: ['chargeTargetKpa', 270],
  v: ['speedKph', 128],
  amb: ['ambientKpa', 98],
  fp: ['railBar', 195],
  fps: ['railTargetBar', 200]
};

describe('the starter list', () => {
  it('reads the values that an unpatched car holds', async () => {
    const { runtime, simulator, connect } = await startRuntime({
      pids: STARTER_PIDS
    });

    simulator.setMode3ePatch('none');
    Object.values(CAR_VALUES).forEach(([quantity, value]) =>
      simulator.setVariable(quantity, value)
    );
    await connect();

    for (const { id, variable } of runtime.pidList.store.getState().pids) {
      const expectedValue = variable === 'b' ? 1.64 : CAR_VALUES[variable][1];

      expect([variable, runtime.liveValues.getReading(id).value]).toEqual([
        variable,
        expect.closeTo(expectedValue)
      ]);
    }
  });

  it('keeps up with the default sample interval', async () => {
    const { runtime, clock, connect } = await startRuntime({
      pids: STARTER_PIDS
    });

    await connect();
    await clock.advance(5000);

    expect(runtime.samples.store.getState()).toMatchObject({
      isRateLimited: false,
      rowsPerSecond: expect.any(Number)
    });
  });

  it('has the channels that pulls and findings need', () => {
    const { gear, ...roles } = assignRoles(STARTER_PIDS, {});

    expect(Object.keys(roles).filter(role => roles[role].length === 0)).toEqual(
      []
    );
  });
});
