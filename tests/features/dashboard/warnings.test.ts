import { describeWarningValue } from '../../../src/features/dashboard/describe-warning';
import { createPid } from '../../support/pid-factory';
import { setUpLiveValues } from './live-values-harness';

const ENGINE_SPEED = createPid({ variable: 'r', warnMax: 6900 });
const KNOCK = createPid({
  variable: 'k',
  name: 'Knock Cyl 2',
  unit: '°',
  decimalPlaces: 1,
  warnMin: -2
});

function setUpWarnings(pids = [KNOCK, ENGINE_SPEED]) {
  const harness = setUpLiveValues(pids);
  const { warnings } = harness.liveValues;
  const handleExcursionStart = jest.fn();

  warnings.onExcursionStart(handleExcursionStart);

  return {
    ...harness,
    warnings,
    handleExcursionStart,
    getWarnings: () => warnings.store.getState().warnings
  };
}

describe('warnings', () => {
  it('ignore a value at its limit and an unread one', () => {
    const { emitSample, getWarnings } = setUpWarnings();

    emitSample(-2, NaN);

    expect(getWarnings()).toEqual([]);
  });

  it('report a single sample past a limit at once, with its engine speed', () => {
    const { emitSample, getWarnings } = setUpWarnings();

    emitSample(-3.4, 5720);

    expect(getWarnings()).toMatchObject([
      { pid: KNOCK, worstValue: -3.4, engineSpeedRpm: 5720, isActive: true }
    ]);
  });

  it('keep the worst value of an excursion and its engine speed', async () => {
    const { clock, emitSample, getWarnings } = setUpWarnings();

    emitSample(-2.5, 5000);
    emitSample(-4.1, 5500);
    emitSample(-3, 6000);
    await clock.advance(250);

    expect(getWarnings()).toMatchObject([
      { worstValue: -4.1, engineSpeedRpm: 5500 }
    ]);
  });

  it('do not publish on every sample of a worsening value', () => {
    const { warnings, emitSample } = setUpWarnings();
    const handleChange = jest.fn();

    warnings.store.subscribe(handleChange);
    [-3, -4, -5, -6].forEach(knock => emitSample(knock, 5000));

    expect(handleChange).toHaveBeenCalledTimes(1);
  });

  it('count a value that hovers around its limit as one event', async () => {
    const { clock, emitSample, handleExcursionStart } = setUpWarnings();

    for (const knock of [-2.1, 0, -2.1, 0, -2.1, 0, -2.1]) {
      emitSample(knock, 5000);
      await clock.advance(900);
    }

    expect(handleExcursionStart).toHaveBeenCalledTimes(1);
  });

  it('start a new event after 2 s within the limits', async () => {
    const { clock, emitSample, handleExcursionStart } = setUpWarnings();

    emitSample(-3, 5000);
    await clock.advance(2000);
    emitSample(-3, 5000);

    expect(handleExcursionStart).toHaveBeenCalledTimes(2);
  });

  it('do not let a milder event hide a worse one that is still listed', async () => {
    const { clock, emitSample, getWarnings } = setUpWarnings();

    emitSample(-6, 4000);
    await clock.advance(3000);
    emitSample(-2.5, 6000);

    expect(getWarnings()).toMatchObject([
      { worstValue: -6, engineSpeedRpm: 4000, isActive: true }
    ]);
  });

  it('stay listed after the excursion has ended', async () => {
    const { clock, emitSample, getWarnings } = setUpWarnings();

    emitSample(-3, 5000);
    await clock.advance(14_000);

    expect(getWarnings()).toMatchObject([{ isActive: false }]);
  });

  it('expire after 15 s and leave no timeout', async () => {
    const { clock, emitSample, getWarnings } = setUpWarnings();

    emitSample(-3, 5000);
    await clock.advance(15_000);

    expect(getWarnings()).toEqual([]);
    expect(clock.getPendingTimeoutCount()).toBe(0);
  });

  it('stay dismissed for the rest of the excursion', async () => {
    const { clock, warnings, emitSample, getWarnings } = setUpWarnings();

    emitSample(-3, 5000);
    warnings.dismissAll();
    emitSample(-3, 5000);
    await clock.advance(250);

    expect(getWarnings()).toMatchObject([
      { isDismissed: true, isActive: true }
    ]);
  });

  it('return with the next excursion after a dismissal', async () => {
    const { clock, warnings, emitSample, getWarnings } = setUpWarnings();

    emitSample(-6, 5000);
    warnings.dismissAll();
    await clock.advance(3000);
    emitSample(-3, 5000);

    expect(getWarnings()).toMatchObject([
      { isDismissed: false, worstValue: -3 }
    ]);
  });

  it('are cleared when the PID list changes', () => {
    const { pidList, emitSample, getWarnings } = setUpWarnings();

    emitSample(-3, 5000);
    pidList.store.setState({ pids: [] });

    expect(getWarnings()).toEqual([]);
  });
});

describe('describeWarningValue', () => {
  const OIL = createPid({
    variable: 'o',
    name: 'Oil Temp',
    unit: '°C',
    decimalPlaces: 0,
    warnMax: 130
  });

  it.each([
    [
      'adds the engine speed',
      [KNOCK, ENGINE_SPEED],
      [-3.4, 5720],
      '-3.4° at 5,720 rpm'
    ],
    [
      'omits an unread engine speed',
      [KNOCK, ENGINE_SPEED],
      [-3.4, NaN],
      '-3.4°'
    ],
    ['does not repeat the engine speed', [ENGINE_SPEED], [7010], '7,010 rpm'],
    [
      'uses display units, while the limit stays in the PID’s unit',
      [OIL],
      [135],
      '275 °F'
    ]
  ])('%s', (_title, pids, values, expectedText) => {
    const { emitSample, getWarnings } = setUpWarnings(pids);

    emitSample(...values);

    expect(describeWarningValue(getWarnings()[0], 'imperial')).toBe(
      expectedText
    );
  });
});
