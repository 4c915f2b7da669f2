import { act } from '@testing-library/react-native';
import { getGaugeLabel } from '../support/gauge-queries';
import { extendHarness, getCarValue } from '../support/link-scenario';
import { renderApp } from '../support/render-app';

/** Renders the app on a car that answers each of `pids` with a constant. */
export async function renderLinkScenario(pids, options = {}) {
  const app = extendHarness(await renderApp({ pids, ...options }), pids);

  return {
    ...app,

    /** Connects and records for one second. */
    async startLog() {
      await app.connect();
      act(() => app.runtime.recorder.arm());
      await app.advance(1000);
    },

    /** Stops recording and returns the stored logs, oldest first. */
    async finishLogs() {
      await act(() => app.runtime.recorder.stop());
      const { summaries } = app.runtime.logs.store.getState();

      return Promise.all(
        [...summaries].reverse().map(({ id }) => app.readLog(id))
      );
    }
  };
}

/** Returns the distinct stored values of `pid`, in order of first appearance. */
export function getDistinctValues(log, pid) {
  return [...new Set(log.valuesByName[pid.name])];
}

export function expectOnlyCarValues(log, pids) {
  for (const pid of pids) {
    expect(getDistinctValues(log, pid)).toEqual([getCarValue(pid)]);
  }
}

export function expectGaugeValue(pid) {
  expect(getGaugeLabel(pid.name)).toContain(
    `${pid.name}, ${getCarValue(pid)} rpm`
  );
}
