import type { Controller } from '../../../src/protocol/controller';
import type { ControllerReply } from '../adapter/can-link';
import { type Bytes, encodeAscii, formatHex, parseHex } from '../bytes';
import type { CarScript, SentValue } from '../simulator.types';
import type { Timeline } from '../timeline';
import { createController, type SimulatedController } from './controller';
import { createDrive } from './drive';
import type { DriveVariable } from './drive.types';
import type { EngineCalibration } from './engine-calibration';
import { isRamAddress, readMeasurement } from './measurement';

export const ENGINE_PART_NUMBER = '5G0906259L';
export const ENGINE_SOFTWARE_VERSION = '0002';

/** Bounds the work of catching up after a long time without requests. */
const MAX_DRIVE_ADVANCE_MS = 60_000;

interface CarOptions {
  timeline: Timeline;
  latencyMs: number;
  calibration: EngineCalibration;
  seed: number;
}

interface Car {
  script: CarScript;
  answerRequest(controller: Controller, request: Bytes): ControllerReply[];
}

type IdentificationTable = Partial<Record<number, Bytes>>;

function createIdentification(
  partNumber: string,
  softwareVersion: string,
  verificationNumber: string
): IdentificationTable {
  return {
    0xf187: encodeAscii(partNumber.padEnd(11)),
    0xf189: encodeAscii(softwareVersion),
    0xf806: parseHex(verificationNumber)
  };
}

export function createCar({
  timeline,
  latencyMs,
  calibration,
  seed
}: CarOptions): Car {
  const drive = createDrive(calibration, seed);
  const fixedValues = new Map<DriveVariable, number>();
  const identification: Record<Controller, IdentificationTable> = {
    engine: createIdentification(
      ENGINE_PART_NUMBER,
      ENGINE_SOFTWARE_VERSION,
      calibration.verificationNumber
    ),
    transmission: createIdentification('0D9300040S', '4307', '91B3D20F')
  };
  const controllers = {
    engine: createCarController('engine'),
    transmission: createCarController('transmission')
  };
  let driveTimeMs: number | null = null;
  let isFrozen = false;
  let isIgnitionOn = true;
  let sentValues: SentValue[] | null = null;

  controllers.transmission.mode3e.setPatch('none');

  function getVariable(variable: DriveVariable): number {
    return fixedValues.get(variable) ?? drive.getVariables()[variable];
  }

  function createCarController(controller: Controller): SimulatedController {
    return createController({
      defaultLatencyMs: latencyMs,
      readSignal(identifier) {
        const bytes = identification[controller][identifier];

        return bytes
          ? { bytes, value: null }
          : readMeasurement(controller, identifier, getVariable);
      },
      onReadingSent(identifier, { bytes, value }) {
        sentValues?.push({
          timeMs: timeline.getTimeMs(),
          controller,
          identifierHex: identifier
            .toString(16)
            .toUpperCase()
            .padStart(isRamAddress(identifier) ? 8 : 4, '0'),
          dataHex: formatHex(bytes),
          value
        });
      }
    });
  }

  function advanceDrive(): void {
    const nowMs = timeline.getTimeMs();
    const elapsedMs = Math.max(nowMs - (driveTimeMs ?? nowMs), 0);
    driveTimeMs = (driveTimeMs ?? nowMs) + elapsedMs;

    if (!isFrozen) {
      drive.advance(Math.min(elapsedMs, MAX_DRIVE_ADVANCE_MS));
    }
  }

  const script: CarScript = {
    engine: controllers.engine.script,
    transmission: controllers.transmission.script,
    setVariable(variable, value) {
      if (value === null) {
        fixedValues.delete(variable);
      } else {
        fixedValues.set(variable, value);
      }
    },
    setDriveFrozen(value) {
      advanceDrive();
      isFrozen = value;
    },
    startPull({ hasKnock = false } = {}) {
      advanceDrive();
      isFrozen = false;
      drive.startPull(hasKnock);
    },
    setMode3ePatch: controllers.engine.mode3e.setPatch,
    setIgnition(isOn) {
      isIgnitionOn = isOn;

      if (!isOn) {
        controllers.engine.mode3e.clearList();
      }
    },
    recordSentValues() {
      sentValues = [];

      return sentValues;
    }
  };

  return {
    script,
    answerRequest(controller, request) {
      advanceDrive();

      return isIgnitionOn ? controllers[controller].answerRequest(request) : [];
    }
  };
}
