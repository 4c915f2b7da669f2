import { createDrive } from '../../../dev/simulator/car/drive';
import { DEFAULT_CALIBRATION } from '../../../dev/simulator/car/engine-calibration';

function sampleDrive(drive, durationMs) {
  return Array.from({ length: durationMs / 100 }, () => {
    drive.advance(100);

    return drive.getVariables();
  });
}

describe('simulated drive', () => {
  it('repeats for the same seed', () => {
    expect(sampleDrive(createDrive(DEFAULT_CALIBRATION, 7), 30_000)).toEqual(
      sampleDrive(createDrive(DEFAULT_CALIBRATION, 7), 30_000)
    );
  });

  it('covers idle, full throttle and four gears in one loop', () => {
    const samples = sampleDrive(createDrive(DEFAULT_CALIBRATION, 1), 25_000);
    const rpms = samples.map(sample => sample.engineRpm);

    expect(Math.min(...rpms)).toBeCloseTo(780, -2);
    expect(Math.max(...rpms)).toBeGreaterThan(6300);
    expect(new Set(samples.map(({ gear }) => gear))).toEqual(
      new Set([1, 2, 3, 4])
    );
  });

  it.each([
    { hasKnock: true, expectedDegrees: -3.375 },
    { hasKnock: false, expectedDegrees: 0 }
  ])(
    'retards $expectedDegrees° in a pull with hasKnock $hasKnock',
    ({ hasKnock, expectedDegrees }) => {
      const drive = createDrive(DEFAULT_CALIBRATION, 1);

      drive.startPull(hasKnock);

      const knockDegrees = sampleDrive(drive, 8000).map(
        sample => sample.knock2Degrees
      );
      expect(Math.min(...knockDegrees)).toBe(expectedDegrees);
    }
  );
});
