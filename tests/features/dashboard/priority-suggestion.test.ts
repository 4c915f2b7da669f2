import { suggestPriorityPids } from '../../../src/features/dashboard/priority-suggestion';
import { STARTER_PIDS } from '../../../src/features/dashboard/starter-pids';
import { createPid } from '../../support/pid-factory';
import { LONG_PID_LIST } from './dashboard-pids';

function suggestVariables(overridesByVariable = {}) {
  const pids = LONG_PID_LIST.map(definition =>
    createPid({ ...definition, ...overridesByVariable[definition.variable] })
  );

  return suggestPriorityPids(pids).map(pid => pid.variable);
}

describe('suggestPriorityPids', () => {
  it('suggests engine speed, the inputs of boost and each cylinder’s knock', () => {
    expect(suggestVariables()).toEqual([
      'r',
      'put',
      'amb',
      'ka',
      'kb',
      'kc',
      'kd'
    ]);
  });

  it('follows inputs through other calculated PIDs', () => {
    expect(
      suggestVariables({
        put: { mode: 'calculated', identifierHex: '', expression: 'pus' }
      })
    ).toContain('pus');
  });

  it('skips PIDs that have priority, are disabled or are read in mode 3E', () => {
    expect(
      suggestVariables({
        r: { isPriority: true },
        ka: { enabled: false },
        kb: { mode: '3E', identifierHex: 'D0019885' }
      })
    ).toEqual(['put', 'amb', 'kc', 'kd']);
  });

  it('suggests nothing for a list of two requests, which would gain nothing', () => {
    expect(suggestPriorityPids(STARTER_PIDS.map(createPid))).toEqual([]);
  });

  it('suggests no more than the priority request has room for', () => {
    const withPriority = { isPriority: true };

    expect(
      suggestVariables({
        p: withPriority,
        l: withPriority,
        ls: withPriority,
        fp: withPriority
      })
    ).toEqual(['r', 'put', 'amb', 'ka']);
  });
});
