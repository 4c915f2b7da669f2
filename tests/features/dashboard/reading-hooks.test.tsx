import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createDisplayGauges } from '../../../src/features/dashboard/display-gauge';
import { useSharedReadings } from '../../../src/features/dashboard/hooks/use-shared-readings';
import { useThrottledReadings } from '../../../src/features/dashboard/hooks/use-throttled-readings';
import { LiveValuesProvider } from '../../../src/features/dashboard/live-values.context';
import { ServicesProvider } from '../../../src/platform/services.context';
import { createPid } from '../../support/pid-factory';
import { setUpLiveValues } from './live-values-harness';

const PID = createPid();
const GAUGES = createDisplayGauges(
  [{ pid: PID, style: 'ROUND', slotIndex: 0 }],
  'metric',
  {}
);

function renderReadingHook(useReadings, isEnabled = true) {
  const harness = setUpLiveValues([PID]);
  const handleRender = jest.fn(props =>
    useReadings(GAUGES, props.isEnabled, 500)
  );
  const wrapper = ({ children }) => (
    <ServicesProvider value={{ clock: harness.clock }}>
      <LiveValuesProvider value={harness.liveValues}>
        {children}
      </LiveValuesProvider>
    </ServicesProvider>
  );
  const hook = renderHook(handleRender, {
    wrapper,
    initialProps: { isEnabled }
  });

  handleRender.mockClear();

  return { ...harness, ...hook, handleRender };
}

function spyOnWrites(sharedValue) {
  const handleWrite = jest.fn();

  sharedValue.addListener(1, readings => handleWrite([...readings]));

  return handleWrite;
}

describe('useSharedReadings', () => {
  it('turns a burst of samples into one write and no render', async () => {
    const { result, emitSample, handleRender } =
      renderReadingHook(useSharedReadings);
    const handleWrite = spyOnWrites(result.current);

    for (let value = 1; value <= 1500; value += 1) {
      emitSample(value);
    }

    await waitFor(() => expect(handleWrite).toHaveBeenCalled());
    expect(handleWrite.mock.calls).toEqual([[[1500, 1, 1500]]]);
    expect(handleRender).not.toHaveBeenCalled();
  });

  it('writes nothing while disabled and catches up when enabled', async () => {
    const { result, emitSample, rerender } = renderReadingHook(
      useSharedReadings,
      false
    );
    const handleWrite = spyOnWrites(result.current);

    emitSample(800);
    await new Promise(requestAnimationFrame);
    emitSample(900);
    rerender({ isEnabled: true });

    expect(handleWrite.mock.calls).toEqual([[[900, 800, 900]]]);
  });
});

describe('useThrottledReadings', () => {
  it('renders twice for a second of 50 samples', async () => {
    const { clock, emitSample, handleRender, result } =
      renderReadingHook(useThrottledReadings);

    for (let value = 1; value <= 50; value += 1) {
      await act(async () => {
        emitSample(value);
        await clock.advance(20);
      });
    }

    expect(handleRender).toHaveBeenCalledTimes(2);
    expect([...result.current]).toEqual([50, 1, 50]);
  });
});
