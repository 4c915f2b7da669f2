import type { StoreApi } from 'zustand/vanilla';
import type { Calibration } from '../../lib/calibration';
import type { Clock } from '../../lib/clock';
import type { Unsubscribe } from '../../lib/subscription';
import {
  MAX_TIMEOUT_COUNT,
  type AdapterClient
} from '../../protocol/adapter-client';
import { CONTROLLERS } from '../../protocol/controller';
import { isTransmissionMisrouted } from '../../protocol/firmware-probe';
import { readCalibration } from '../../protocol/identifier-reads';
import type { Pid } from '../pids/pid.types';
import type { PreferencesStore } from '../preferences/preferences.store';
import { createAdapterTimeline } from './adapter-timeline';
import { createCarFindings, isControllerAnswering } from './car-probe';
import { createPollPlan } from './poll-plan';
import { invalidateFindings, probePids, uploadPollPlan } from './poll-setup';
import { runPollStream } from './poll-stream';
import { createReprobePolicy } from './reprobe-policy';
import { createSamplePublisher } from './sample-publisher';
import type { SampleSource } from './sampling.types';

export type SamplingEnd = 'carSilent' | 'transmissionMisrouted';

export interface Sampler extends SampleSource {
  /**
   * Polls the enabled PIDs until no controller answers. `onCarAnswer` is called
   * before the first sample, and again when the calibration is read late.
   * Rejects with `AbortError` when the client's signal aborts.
   */
  sampleCar(
    client: AdapterClient,
    onCarAnswer: (calibration: Calibration | null) => void
  ): Promise<SamplingEnd>;
  /** While true, a probe that would leave a gap in the rows is put off. */
  setIsRecording(isRecording: boolean): void;
}

interface SamplerOptions {
  clock: Clock;
  preferences: Pick<PreferencesStore, 'store'>;
  pidList: { store: StoreApi<{ pids: readonly Pid[] }> };
}

/** What polling restarts for. Its identity changes only with its content. */
interface PollSettings {
  pids: readonly Pid[];
  intervalMs: number;
  stMinByte: number;
}

function createSettingsReader({
  preferences,
  pidList
}: SamplerOptions): () => PollSettings {
  let settings: PollSettings = { pids: [], intervalMs: 0, stMinByte: 0 };

  return () => {
    const { intervalMs, stMinByte } = preferences.store.getState();
    const enabledPids = pidList.store
      .getState()
      .pids.filter(pid => pid.enabled);
    const hasSamePids =
      enabledPids.length === settings.pids.length &&
      enabledPids.every((pid, index) => pid === settings.pids[index]);

    if (
      !hasSamePids ||
      intervalMs !== settings.intervalMs ||
      stMinByte !== settings.stMinByte
    ) {
      const pids = hasSamePids ? settings.pids : enabledPids;
      settings = { pids, intervalMs, stMinByte };
    }

    return settings;
  };
}

async function isCarAnswering(
  client: AdapterClient,
  pids: readonly Pid[]
): Promise<boolean> {
  const controllers = CONTROLLERS.filter(
    controller =>
      controller === 'engine' || pids.some(pid => pid.controller === controller)
  );

  for (let attempt = 0; attempt < MAX_TIMEOUT_COUNT; attempt += 1) {
    for (const controller of controllers) {
      if (await isControllerAnswering(client, controller, 1)) {
        return true;
      }
    }
  }

  return false;
}

export function createSampler(options: SamplerOptions): Sampler {
  const { clock, preferences, pidList } = options;
  const getSettings = createSettingsReader(options);
  const publisher = createSamplePublisher();
  const toTimestampMs = createAdapterTimeline(clock);
  let isRecording = false;

  function onSettingsChange(listener: () => void): Unsubscribe {
    const settings = getSettings();
    const handleChange = (): void => {
      if (getSettings() !== settings) {
        listener();
      }
    };
    const unsubscribes = [
      preferences.store.subscribe(handleChange),
      pidList.store.subscribe(handleChange)
    ];

    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }

  async function pollUntilSilent(
    client: AdapterClient,
    onCarAnswer: (calibration: Calibration | null) => void
  ): Promise<SamplingEnd> {
    const findings = createCarFindings();
    const applyPolicy = createReprobePolicy(clock.getMonotonicMs());
    let calibration: Calibration | null = null;
    let isRoutingChecked = false;

    for (;;) {
      if (!calibration) {
        calibration = await readCalibration(client);
        onCarAnswer(calibration);
      }

      const settings = getSettings();
      await probePids(client, settings.pids, findings);
      const plan = createPollPlan(settings.pids, findings, settings.intervalMs);
      publisher.publishFaults(plan.pids, plan.faultsByPidIndex);

      if (
        !isRoutingChecked &&
        plan.cycles.transmission.flat().some(({ role }) => role !== 'silent')
      ) {
        isRoutingChecked = true;

        if (await isTransmissionMisrouted(client)) {
          return 'transmissionMisrouted';
        }
      }

      const isUploaded = await uploadPollPlan(client, plan, findings);

      if (isUploaded && getSettings() === settings) {
        publisher.restartRateWindow();
        const end = await runPollStream({
          client,
          clock,
          plan,
          publisher,
          toTimestampMs,
          onSettingsChange,
          shouldReprobe: (need, hasValues) =>
            applyPolicy({
              need,
              hasValues,
              isRecording,
              nowMs: clock.getMonotonicMs()
            })
        });

        if (end.cause === 'silence') {
          client.sendCommand({ kind: 'stopPolling' });

          return 'carSilent';
        }

        if (end.cause === 'reprobe') {
          invalidateFindings(findings, end.health);
        }
      }

      await client.stopPolling();
    }
  }

  return {
    store: publisher.store,
    onSample: publisher.onSample,
    setIsRecording(value) {
      isRecording = value;
    },
    async sampleCar(client, onCarAnswer) {
      try {
        return (await isCarAnswering(client, getSettings().pids))
          ? await pollUntilSilent(client, onCarAnswer)
          : 'carSilent';
      } finally {
        publisher.clearState();
      }
    }
  };
}
