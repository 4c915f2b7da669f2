import vectors from '../../fixtures/adapter-vectors.json';
import { replayVector } from './replay-vector';

// This request writes the adapter's flash, which the simulator does not model.
const FLASH_VECTOR_NAME = 'forbidden_set_gap_name';
// The simulator has the routing fault of v0.1, but the pacing of v1.03.
const OLD_FIRMWARE_VECTOR_NAME = 'transmission_persist_check_fails';

// The recorded controllers shared one bus, which delayed some frames.
const TIME_TOLERANCE_MS = 1;
// A `closeTo` precision of p accepts a difference below 10 ** -p / 2.
const TIME_PRECISION = -Math.log10(2 * TIME_TOLERANCE_MS);

const replayedVectors = vectors.filter(
  ({ name }) => name !== FLASH_VECTOR_NAME && name !== OLD_FIRMWARE_VECTOR_NAME
);

function allowTimeTolerance(events) {
  return events.map(event => ({
    ...event,
    time_ms: expect.closeTo(event.time_ms, TIME_PRECISION)
  }));
}

describe('simulated adapter', () => {
  it.each(replayedVectors)('repeats the firmware in $name', async vector => {
    expect(await replayVector(vector)).toEqual({
      requests: allowTimeTolerance(vector.ecu_requests),
      notifications: allowTimeTolerance(vector.notifications)
    });
  });

  it('polls the engine for the transmission on firmware v0.1', async () => {
    const vector = vectors.find(
      ({ name }) => name === OLD_FIRMWARE_VECTOR_NAME
    );

    const { notifications } = await replayVector(vector);

    expect(notifications).toEqual(allowTimeTolerance(vector.notifications));
  });
});
