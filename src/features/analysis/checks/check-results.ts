import type { Finding } from '../analysis.types';
import type { Series } from '../role-series';

type Check = Finding['check'];

const CHECK_SUBJECTS: Record<Check, string> = {
  knock: 'Knock',
  boost: 'Boost',
  lambda: 'Lambda',
  fuelPressure: 'Fuel pressure'
};

export function createUnchecked(check: Check, detail: string): Finding {
  return {
    check,
    severity: 'unchecked',
    title: `${CHECK_SUBJECTS[check]} not checked`,
    detail,
    timeMs: null,
    channelIndexes: []
  };
}

/** Says which half of a value and its target the log lacks. */
export function createNotLogged(check: Check, actual: Series | null): Finding {
  return createUnchecked(
    check,
    actual
      ? `The target for ${actual.channel.name} was not logged`
      : `${CHECK_SUBJECTS[check]} was not logged`
  );
}

export function createUnread(check: Check, series: readonly Series[]): Finding {
  const names = series.map(({ channel }) => channel.name).join(', ');

  return createUnchecked(check, `Readings of ${names} are missing`);
}
