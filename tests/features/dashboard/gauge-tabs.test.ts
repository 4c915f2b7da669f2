import {
  buildGaugeTabs,
  findTab
} from '../../../src/features/dashboard/gauge-tabs';
import { createPid } from '../../support/pid-factory';

/** The PIDs get the variables a, b, c and so on. */
function buildTabs(...tabFields) {
  const pids = tabFields.map((tabField, index) =>
    createPid({ variable: String.fromCharCode(97 + index), tabField })
  );

  return buildGaugeTabs(pids, 'NUMBER');
}

function getSlots({ gauges }) {
  return gauges.map(({ pid, slotIndex }) => `${pid.variable}${slotIndex}`);
}

describe('buildGaugeTabs', () => {
  it('has Default for an empty list', () => {
    expect(buildTabs()).toEqual([{ name: 'Default', gauges: [] }]);
  });

  it('lists Default, then the other tabs in order of first appearance', () => {
    expect(
      buildTabs('Fuel', 'Airflow', '', 'Fuel').map(tab => tab.name)
    ).toEqual(['Default', 'Fuel', 'Airflow']);
  });

  it('joins names that differ in case, under the first spelling', () => {
    const [, tab] = buildTabs('DSG', 'dsg');

    expect([tab.name, getSlots(tab)]).toEqual(['DSG', ['a0', 'b1']]);
  });

  it('shows a PID on each of its tabs, in that placement’s style', () => {
    expect(
      buildTabs('Airflow|BAR_V;Default|ROUND').map(tab => tab.gauges[0].style)
    ).toEqual(['ROUND', 'BAR_V']);
  });

  it('uses the default style for a missing or unknown one', () => {
    expect(
      buildTabs('', 'Default|DIAL')[0].gauges.map(gauge => gauge.style)
    ).toEqual(['NUMBER', 'NUMBER']);
  });

  it('leaves out disabled PIDs and the tabs that only they use', () => {
    expect(
      buildGaugeTabs(
        [createPid({ tabField: 'Fuel;Default', enabled: false })],
        'ROUND'
      )
    ).toEqual([{ name: 'Default', gauges: [] }]);
  });

  it('fills the slots around positioned gauges in list order', () => {
    expect(getSlots(buildTabs('', '', '||0', '||2')[0])).toEqual([
      'c0',
      'a1',
      'd2',
      'b3'
    ]);
  });

  it('gives a contested slot to the earlier PID and the next free one to the other', () => {
    expect(getSlots(buildTabs('||3', '||3')[0])).toEqual(['a3', 'b4']);
  });

  it('does not let a displaced gauge take a slot that another claims', () => {
    expect(getSlots(buildTabs('||0', '||0', '||1')[0])).toEqual([
      'a0',
      'c1',
      'b2'
    ]);
  });
});

describe('findTab', () => {
  it('falls back to Default for a tab that no longer exists', () => {
    expect(findTab(buildTabs('Fuel'), 'Airflow').name).toBe('Default');
  });
});
