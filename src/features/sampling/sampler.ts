import type { Calibration } from '../../lib/calibration';
import type { Clock } from '../../lib/clock';
import type { AdapterClient } from '../../protocol/adapter-client';
import { readCalibration } from '../../protocol/identifier-reads';
import type { PidList } from '../pids/pid-list';
import type { PreferencesStore } from '../preferences/preferences.store';
import { createAdapterTimeline } from './adapter-timeline';
import {
  createProbeCache,
  invalidateProbeCache,
  type ProbeCache
} from './probe-cache';
import { isCarResponding, probePids } from './car-probe';
import { uploadPollPlan } from './poll-list-upload';
import { createPollPlan } from './poll-plan';
import { createPollSettingsSource } from './poll-settings';
import { runPollStream, type StreamEnd } from './poll-stream';
import { createReprobePolicy, type ReprobePolicy } from './reprobe-policy';
import { createSamplePublisher } from './sample-publisher';
import type { RecorderStatus, SampleSource } from './sampling.types';

type SamplingEnd = 'carSilent' | 'transmissionMisrouted';
type CarResponseListener = (calibration: Calibration | null) => void;

export interface Sampler extends SampleSource {
  /**
   * Polls the enabled PIDs until no controller answers. `onCarResponse` is called
   * before the first sample, and again if the calibration is read later.
   * Rejects with `AbortError` when the client's signal aborts.
   */
  sampleCar(
    client: AdapterClient,
    onCarResponse: CarResponseListener
  ): Promise<SamplingEnd>;
  /** A probe leaves a gap in the rows, so `status` can defer it. */
  setRecorderStatus(status: RecorderStatus): void;
}

interface SamplerOptions {
  clock: Clock;
  preferences: PreferencesStore;
  pidList: PidList;
}

export function createSampler({
  clock,
  preferences,
  pidList
}: SamplerOptions): Sampler {
  const settingsSource = createPollSettingsSource(
    preferences.store,
    pidList.store
  );
  const publisher = createSamplePublisher(clock);
  const toTimestampMs = createAdapterTimeline(clock);
  let recorderStatus: RecorderStatus = 'off';

  /** Probes what `probeCache` lacks, fills the adapter's lists and polls them. */
  async function probeAndPoll(
    client: AdapterClient,
    probeCache: ProbeCache,
    shouldReprobe: ReprobePolicy
  ): Promise<StreamEnd | { cause: 'transmissionMisrouted' }> {
    const settings = settingsSource.getSettings();
    await probePids(client, settings.pids, probeCache);

    if (probeCache.isTransmissionMisrouted) {
      return { cause: 'transmissionMisrouted' };
    }

    const plan = createPollPlan(settings, probeCache);
    publisher.publishFaults(plan.pids, plan.faultsByPidIndex);
    const isUploaded = await uploadPollPlan(client, plan, probeCache);

    if (!isUploaded || settingsSource.getSettings() !== settings) {
      return { cause: 'planOutdated' };
    }

    return runPollStream({
      client,
      clock,
      plan,
      publisher,
      toTimestampMs,
      shouldReprobe,
      onSettingsChange: settingsSource.onChange
    });
  }

  async function pollUntilSilent(
    client: AdapterClient,
    onCarResponse: CarResponseListener
  ): Promise<SamplingEnd> {
    const probeCache = createProbeCache();
    const shouldReprobe = createReprobePolicy(clock, () => recorderStatus);
    let calibration: Calibration | null = null;

    for (;;) {
      if (!calibration) {
        calibration = await readCalibration(client);
        onCarResponse(calibration);
      }

      const end = await probeAndPoll(client, probeCache, shouldReprobe);
      await client.stopPolling();

      switch (end.cause) {
        case 'silence':
          return 'carSilent';
        case 'transmissionMisrouted':
          return end.cause;
        case 'reprobe':
          invalidateProbeCache(probeCache, end.health);
      }
    }
  }

  return {
    store: publisher.store,
    onSample: publisher.onSample,
    setRecorderStatus(status) {
      recorderStatus = status;
    },
    async sampleCar(client, onCarResponse) {
      try {
        return (await isCarResponding(
          client,
          settingsSource.getSettings().pids
        ))
          ? await pollUntilSilent(client, onCarResponse)
          : 'carSilent';
      } finally {
        publisher.clearState();
      }
    }
  };
}
