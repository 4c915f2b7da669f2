import { snapshotChannel } from '../../src/features/logging/snapshot-channel';
import type { LogRepository } from '../../src/features/logs/log.repository';
import type { PidList } from '../../src/features/pids/pid-list';
import type { PreferencesStore } from '../../src/features/preferences/preferences.store';
import type { Clock } from '../../src/lib/clock';
import {
  ENGINE_PART_NUMBER,
  ENGINE_SOFTWARE_VERSION
} from '../simulator/car/car';
import { createDrive } from '../simulator/car/drive';
import {
  DEFAULT_CALIBRATION,
  type EngineCalibration
} from '../simulator/car/engine-calibration';
import { DEMO_PIDS } from './demo-pids';
import { createDriveRows } from './drive-rows';

const DEMO_EQUATION = 'r>2500|p>70';
const ROW_INTERVAL_MS = 40;
/** Skips the cruise, up to about a second before the first pull. */
const LEAD_IN_MS = 3000;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const SAFE_CALIBRATION: EngineCalibration = {
  ...DEFAULT_CALIBRATION,
  verificationNumber: '2B90C3D1',
  peakBoostTargetKpa: 155,
  ignitionOffsetDegrees: 1.5,
  fullLoadLambda: 0.82,
  knockProbability: 0
};

/** Asks for more boost than the turbo holds at high speed, and knocks. */
const AGGRESSIVE_CALIBRATION: EngineCalibration = {
  ...DEFAULT_CALIBRATION,
  verificationNumber: '7F42A6E8',
  peakBoostTargetKpa: 175,
  boostShortfallKpa: 22,
  knockProbability: 1
};

interface DemoLog {
  name: string | null;
  note: string;
  ageMs: number;
  durationMs: number;
  calibration: EngineCalibration;
}

const DEMO_LOGS: readonly DemoLog[] = [
  {
    name: null,
    note: '',
    ageMs: 3 * DAY_MS + 40 * MINUTE_MS,
    durationMs: 36_000,
    calibration: SAFE_CALIBRATION
  },
  {
    name: 'Stage 2, revision 6',
    note: '',
    ageMs: 3 * DAY_MS + 25 * MINUTE_MS,
    durationMs: 9600,
    calibration: SAFE_CALIBRATION
  },
  {
    name: 'Stage 2, revision 7',
    note: '0.2 bar more boost, 1.5° less timing. 98 RON.',
    ageMs: 20 * MINUTE_MS,
    durationMs: 9000,
    calibration: AGGRESSIVE_CALIBRATION
  }
];

interface DemoDataTarget {
  pidList: PidList;
  logs: LogRepository;
  preferences: PreferencesStore;
  clock: Clock;
}

async function storeDemoLog(
  { pidList, logs, clock }: DemoDataTarget,
  { name, note, ageMs, durationMs, calibration }: DemoLog,
  seed: number
): Promise<void> {
  const pids = pidList.store.getState().pids.filter(pid => pid.enabled);
  const startEpochMs = clock.getEpochMs() - ageMs;
  const drive = createDrive(calibration, seed);
  const writer = await logs.createSession({
    name,
    startedAt: new Date(startEpochMs).toISOString(),
    source: 'recorded',
    channels: pids.map(snapshotChannel),
    equation: DEMO_EQUATION,
    calibration: {
      partNumber: ENGINE_PART_NUMBER,
      softwareVersion: ENGINE_SOFTWARE_VERSION,
      verificationNumber: calibration.verificationNumber,
      fileName: null
    }
  });

  drive.advance(LEAD_IN_MS);
  await writer.appendRows(
    createDriveRows({
      drive,
      pids,
      rowCount: durationMs / ROW_INTERVAL_MS + 1,
      intervalMs: ROW_INTERVAL_MS
    })
  );
  await writer.finish(
    'complete',
    new Date(startEpochMs + durationMs).toISOString()
  );
  await logs.updateLabel(writer.sessionId, { name, note });
}

/** Fills an empty install with a PID list, a trigger and three logs. */
export async function seedDemoData(target: DemoDataTarget): Promise<void> {
  await target.pidList.addPids(DEMO_PIDS);
  await target.preferences.update({ equation: DEMO_EQUATION });

  for (const [index, demoLog] of DEMO_LOGS.entries()) {
    await storeDemoLog(target, demoLog, index);
  }
}
