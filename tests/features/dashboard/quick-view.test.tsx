import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createNumberedPids,
  getGauge,
  getGaugeLabel,
  getGaugeNames,
  LABEL_DELAY_MS,
  longPress
} from '../../support/gauge-queries';
import { createPidDefinition } from '../../support/pid-factory';
import { openTab, pressButton, renderApp } from '../../support/render-app';
import { ENGINE_SPEED_PID } from './dashboard-pids';

const openFullScreen = () =>
  longPress(screen.getByRole('button', { name: 'Quick View' }));

describe('Quick View', () => {
  it('opens a summary of the tab on a tap', async () => {
    const { simulator, advance, connect } = await renderApp({
      pids: [ENGINE_SPEED_PID]
    });

    simulator.setVariable('engineRpm', 3000);
    await connect();
    await pressButton('Quick View');
    await advance(LABEL_DELAY_MS);

    expect(
      await screen.findByLabelText('Engine Speed, 3000 rpm, min 3000, max 3000')
    ).toBeOnTheScreen();
  });

  it('shows the current tab by position, each gauge in its own style', async () => {
    await renderApp({
      pids: [
        ...createNumberedPids(1),
        createPidDefinition({
          name: 'Lambda',
          variable: 'l',
          tabField: 'Fuel|BAR_V'
        }),
        createPidDefinition({
          name: 'Rail',
          variable: 'f',
          tabField: 'Fuel|ROUND|0'
        })
      ]
    });

    await openTab('Fuel');
    await openFullScreen();

    expect(getGaugeNames()).toEqual(['Rail', 'Lambda']);
    expect(getGaugeLabel('Rail')).toMatch(/round gauge$/);
    expect(getGaugeLabel('Lambda')).toMatch(/vertical bar gauge$/);
  });

  it('is landscape and awake in full screen', async () => {
    const { phone } = await renderApp({ pids: [ENGINE_SPEED_PID] });

    await openFullScreen();

    expect(phone).toMatchObject({ orientation: 'landscape', wakeLockCount: 1 });
  });

  it.each([
    ['a gauge', () => getGauge('Engine Speed')],
    ['the background', () => screen.getByTestId('quick-view')]
  ])(
    'returns to a portrait Dashboard on a tap on %s',
    async (_title, getTarget) => {
      const { phone } = await renderApp({ pids: [ENGINE_SPEED_PID] });

      await openFullScreen();
      await act(async () => fireEvent.press(getTarget()));

      expect(
        screen.getByRole('heading', { name: 'Dashboard' })
      ).toBeOnTheScreen();
      expect(phone).toMatchObject({
        orientation: 'portrait',
        wakeLockCount: 0
      });
    }
  );
});
