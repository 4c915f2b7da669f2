import { createLogChannel } from './log-factory';

/**
 * Builds in-memory columns at 40 ms a row. `signals` maps "Name (unit)" to a
 * constant or to a function of the time in seconds; undefined omits the channel.
 */
export function createColumns(durationSeconds, signals) {
  const timesMs = Float64Array.from(
    { length: Math.round(durationSeconds / 0.04) + 1 },
    (_, index) => index * 40
  );
  const entries = Object.entries(signals).filter(
    ([, signal]) => signal !== undefined
  );

  return {
    timesMs,
    channels: entries.map(([label]) => parseTestChannel(label)),
    async readChannel(channelIndex) {
      const [, signal] = entries[channelIndex];

      return timesMs.map(timeMs =>
        typeof signal === 'function' ? signal(timeMs / 1000) : signal
      );
    }
  };
}

export function parseTestChannel(label) {
  const [, name, unit] = /^(.*) \((.*)\)$/.exec(label);

  return createLogChannel(name, unit);
}

/** A signal that is `inside` from `startSeconds` until `endSeconds`, else `outside`. */
export function createPulse(startSeconds, endSeconds, inside, outside) {
  return seconds =>
    seconds >= startSeconds && seconds < endSeconds ? inside : outside;
}

/** A signal that runs straight between `[seconds, value]` points and holds its ends. */
export function createRamp(...points) {
  return seconds => {
    const index = points.findIndex(([pointSeconds]) => pointSeconds > seconds);

    if (index <= 0) {
      return points.at(index)[1];
    }

    const [[startSeconds, start], [endSeconds, end]] = points.slice(index - 1);

    return (
      start +
      ((end - start) * (seconds - startSeconds)) / (endSeconds - startSeconds)
    );
  };
}
