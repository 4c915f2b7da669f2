import type { Controller } from '../../../src/protocol/controller';
import {
  type Bytes,
  decodeLittleEndian,
  encodeAscii,
  encodeLittleEndian
} from '../bytes';
import type { FirmwareProfile } from './firmware';
import { findController, FLAG_SETTING, type Frame, getReplyIds } from './frame';

const SETTING_NUMBER_MASK = 0x3f;
const STMIN_SETTING = 1;
const NAME_SETTING = 8;
const VERSION_SETTING = 21;

export interface AdapterSettings {
  /** 0 obeys the controller. */
  stMinMicroseconds: Record<Controller, number>;
  ledColor: number;
  persistDelayMs: number;
  queueDelayMs: number;
  sendDelayTicks: number;
  mergeWaitTicks: number;
}

interface NumericSetting {
  key: Exclude<keyof AdapterSettings, 'stMinMicroseconds'>;
  byteCount: number;
}

const NUMERIC_SETTINGS: Partial<Record<number, NumericSetting>> = {
  2: { key: 'ledColor', byteCount: 4 },
  3: { key: 'persistDelayMs', byteCount: 2 },
  4: { key: 'queueDelayMs', byteCount: 2 },
  5: { key: 'sendDelayTicks', byteCount: 2 },
  6: { key: 'mergeWaitTicks', byteCount: 2 }
};

export function createDefaultSettings(
  firmware: FirmwareProfile
): AdapterSettings {
  return {
    stMinMicroseconds: { engine: 0, transmission: 0 },
    ledColor: 0x400000,
    persistDelayMs: 20,
    queueDelayMs: firmware.defaultQueueDelayMs,
    sendDelayTicks: 0,
    mergeWaitTicks: 0
  };
}

/** Applies a SET frame. Returns false when the firmware rejects it. */
export function writeSetting(settings: AdapterSettings, frame: Frame): boolean {
  const settingNumber = frame.flags & SETTING_NUMBER_MASK;
  const setting = NUMERIC_SETTINGS[settingNumber];
  const controller = findController(frame);
  const value = decodeLittleEndian(frame.payload);

  if (setting?.byteCount === frame.payload.length) {
    settings[setting.key] = value;

    return true;
  }

  if (
    settingNumber === STMIN_SETTING &&
    controller !== null &&
    frame.payload.length === 2
  ) {
    settings.stMinMicroseconds[controller] = value;

    return true;
  }

  return false;
}

/** Answers a GET frame. Returns null when the firmware stays silent. */
export function readSetting(
  settings: AdapterSettings,
  firmware: FirmwareProfile,
  frame: Frame
): Frame | null {
  const settingNumber = frame.flags & SETTING_NUMBER_MASK;
  const flags = firmware.hasSettingReplyFlags
    ? FLAG_SETTING | settingNumber
    : 0;
  const controller = findController(frame);

  if (settingNumber === STMIN_SETTING && controller !== null) {
    const microseconds = settings.stMinMicroseconds[controller];

    return {
      flags,
      ...getReplyIds(controller),
      payload: encodeLittleEndian(microseconds, 2)
    };
  }

  const payload = readGlobalSetting(settings, firmware, settingNumber);

  return payload && { flags, rxId: 0, txId: 0, payload };
}

function readGlobalSetting(
  settings: AdapterSettings,
  firmware: FirmwareProfile,
  settingNumber: number
): Bytes | null {
  if (settingNumber === NAME_SETTING) {
    return encodeAscii(firmware.advertisedName);
  }

  if (settingNumber === VERSION_SETTING && firmware.version !== null) {
    return encodeAscii(firmware.version);
  }

  const setting = NUMERIC_SETTINGS[settingNumber];

  return setting
    ? encodeLittleEndian(settings[setting.key], setting.byteCount)
    : null;
}
