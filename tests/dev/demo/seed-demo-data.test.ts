import { DEMO_PIDS } from '../../../dev/demo/demo-pids';
import { seedDemoData } from '../../../dev/demo/seed-demo-data';
import { convertToFields } from '../../../src/features/pids/pid-fields';
import { pidSchema } from '../../../src/features/pids/pid.schema';
import { loadPulls } from '../../../src/features/review/load-pulls';
import { startRuntime } from '../../support/start-runtime';

async function startWithDemoData() {
  const app = await startRuntime();
  await seedDemoData({ ...app.runtime, clock: app.clock });

  return app;
}

async function loadDemoPulls({ logs }, logName) {
  const { id } = logs.store
    .getState()
    .summaries.find(({ name }) => name === logName);

  return (await loadPulls(logs, id, 'metric')).map(({ pull }) => pull);
}

function listSeverities(pull) {
  return pull.findings.map(finding => finding.severity);
}

describe('demo PID list', () => {
  it('passes the rules of the PID editor unchanged', () => {
    expect(DEMO_PIDS.map(pid => pidSchema.parse(convertToFields(pid)))).toEqual(
      DEMO_PIDS
    );
  });

  it('streams at the default rate without a fault', async () => {
    const { runtime, clock, connect } = await startWithDemoData();

    await connect();
    await clock.advance(3000);

    expect(runtime.samples.store.getState()).toEqual({
      faultsByPidId: {},
      rowsPerSecond: 25,
      isRateLimited: false
    });
  });

  it('exceeds no warning limit but that of the knocking cylinder', async () => {
    const { runtime, simulator, clock, connect } = await startWithDemoData();
    const warnedNames = new Set();
    runtime.samples.onSample(({ pids, values }) =>
      pids
        .filter(
          (pid, index) =>
            values[index] < (pid.warnMin ?? -Infinity) ||
            values[index] > (pid.warnMax ?? Infinity)
        )
        .forEach(pid => warnedNames.add(pid.name))
    );
    await connect();

    simulator.startPull({ hasKnock: true });
    await clock.advance(30_000);

    expect([...warnedNames]).toEqual(['Knock Cyl 2']);
  });
});

describe('demo logs', () => {
  it('holds a clean third-gear pull in revision 6', async () => {
    const { runtime } = await startWithDemoData();

    const pulls = await loadDemoPulls(runtime, 'Stage 2, revision 6');

    expect(pulls.map(pull => pull.gear)).toEqual([3]);
    expect(new Set(listSeverities(pulls[0]))).toEqual(new Set(['ok']));
  });

  it('holds knock and low boost in revision 7', async () => {
    const { runtime } = await startWithDemoData();

    const [pull] = await loadDemoPulls(runtime, 'Stage 2, revision 7');

    expect(listSeverities(pull).slice(0, 2)).toEqual(['danger', 'warning']);
  });
});
