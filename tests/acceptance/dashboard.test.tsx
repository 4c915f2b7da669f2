import { screen } from '@testing-library/react-native';
import {
  createNumberedPids,
  getGauge,
  getGaugeFrame,
  getGaugeLabel,
  getGaugeNames,
  LABEL_DELAY_MS,
  longPress
} from '../support/gauge-queries';
import { createPidDefinition } from '../support/pid-factory';
import { openTab, renderApp } from '../support/render-app';

it('check 3: Default|ROUND|0 is a round gauge in the top-left slot of Default', async () => {
  await renderApp({
    pids: [
      ...createNumberedPids(3),
      createPidDefinition({
        name: 'Boost',
        variable: 'b',
        tabField: 'Default|ROUND|0'
      })
    ]
  });

  expect(screen.getByRole('tab', { name: 'Default' })).toBeSelected();
  expect(getGaugeLabel('Boost')).toMatch(/, round gauge$/);
  expect(getGaugeFrame('Boost')).toMatchObject({ left: 0, top: 0 });
  expect(getGaugeFrame('Gauge 1').left).toBeGreaterThan(0);
});

it('check 4: Airflow|BAR_H adds an Airflow tab with a horizontal bar gauge', async () => {
  await renderApp({
    pids: [
      createPidDefinition({ name: 'Air Mass', tabField: 'Airflow|BAR_H' })
    ],
    preferences: { defaultStyle: 'NUMBER' }
  });
  expect(getGaugeNames()).toEqual([]);

  await openTab('Airflow');

  expect(getGaugeLabel('Air Mass')).toMatch(/, horizontal bar gauge$/);
});

it('check 5: a long press on one gauge sets the min and max of every gauge to its value', async () => {
  const { simulator, advance, connect } = await renderApp({
    pids: [
      createPidDefinition({ scale: 0.25 }),
      createPidDefinition({
        name: 'Speed',
        variable: 'v',
        identifierHex: '2033',
        scale: 0.01,
        unit: 'km/h'
      }),
      createPidDefinition({
        name: 'Torque',
        variable: 't',
        identifierHex: '437C',
        scale: 0.1,
        unit: 'Nm',
        tabField: 'Power'
      })
    ]
  });

  async function holdValues(engineRpm, speedKph, torqueNm) {
    simulator.setVariable('engineRpm', engineRpm);
    simulator.setVariable('speedKph', speedKph);
    simulator.setVariable('torqueNm', torqueNm);
    await advance(LABEL_DELAY_MS);
  }

  await holdValues(800, 10, 20);
  await connect();
  await holdValues(6000, 140, 450);
  await holdValues(3000, 90, 120);
  expect(getGaugeLabel('Engine Speed')).toContain(
    '3000 rpm, min 800, max 6000'
  );
  expect(getGaugeLabel('Speed')).toContain('90 km/h, min 10, max 140');

  await longPress(getGauge('Speed'));

  expect(getGaugeLabel('Engine Speed')).toContain(
    '3000 rpm, min 3000, max 3000'
  );
  expect(getGaugeLabel('Speed')).toContain('90 km/h, min 90, max 90');
  await openTab('Power');
  expect(getGaugeLabel('Torque')).toContain('120 Nm, min 120, max 120');
});

it('check 6: a long press on Quick View shows exactly the first 8 of 10 gauges', async () => {
  const pids = createNumberedPids(10);

  await renderApp({ pids });
  expect(getGaugeNames()).toHaveLength(10);

  await longPress(screen.getByRole('button', { name: 'Quick View' }));

  expect(getGaugeNames()).toEqual(pids.slice(0, 8).map(pid => pid.name));
});

it('check 10: a signed 2-byte PID that receives FF38 shows -200', async () => {
  const { simulator, advance, connect } = await renderApp({
    pids: [
      createPidDefinition({
        name: 'Torque',
        identifierHex: '437C',
        signed: true,
        byteLength: 2,
        scale: 1,
        offset: 0,
        unit: 'Nm'
      })
    ]
  });

  simulator.engine.setRawBytes('437C', 'FF38');
  await connect();
  await advance(LABEL_DELAY_MS);

  expect(getGaugeLabel('Torque')).toMatch(/^Torque, -200 Nm,/);
});
