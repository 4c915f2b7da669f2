import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import {
  getGaugeLabel,
  getGaugeNames,
  LABEL_DELAY_MS
} from '../../support/gauge-queries';
import { pressButton, renderApp } from '../../support/render-app';

describe('the first launch', () => {
  it('adds no PID until the user acts', async () => {
    const { runtime } = await renderApp();

    expect(screen.getByText('Two steps to live gauges')).toBeOnTheScreen();
    expect(runtime.pidList.store.getState().pids).toEqual([]);
  });

  it('imports a list without leaving the Dashboard', async () => {
    const { phone } = await renderApp();
    const content = readFileSync('tests/fixtures/csv/pids-clean.csv');

    phone.files.pickerFile = { name: 'pids.csv', content };
    await pressButton('Import CSV');
    await pressButton(/5 PIDs$/);

    expect(getGaugeNames()).toEqual(['Engine Speed', 'Intake Temp']);
  });

  it('leads from nothing to live gauges', async () => {
    const { simulator, advance } = await renderApp();

    simulator.setVariable('chargeKpa', 250);
    simulator.setVariable('ambientKpa', 100);
    await pressButton('Use the starter list');
    await pressButton('Connect');
    await advance(2000);
    await pressButton(/BLE_TO_ISOTP/);
    await advance(5000);
    await advance(LABEL_DELAY_MS);

    expect(getGaugeLabel('Boost')).toMatch(/^Boost, 1.50 bar,/);
  });
});
