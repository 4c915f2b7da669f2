export interface FirmwareProfile {
  advertisedName: string;
  /** The answer to setting 21. Null leaves it unanswered. */
  version: string | null;
  /** True when a setting's reply carries `80` + its number, not `00`. */
  hasSettingReplyFlags: boolean;
  defaultQueueDelayMs: number;
  /** False for firmware with another frame header: it ignores every write. */
  isCompatible: boolean;
  /** False when the transmission's persist requests reach the engine. */
  canPollTransmission: boolean;
  /** False when a clear with persist off erases only the addressed list. */
  clearsBothLists: boolean;
}

const UPSTREAM: FirmwareProfile = {
  advertisedName: 'BLE_TO_ISOTP20',
  version: null,
  hasSettingReplyFlags: false,
  defaultQueueDelayMs: 10,
  isCompatible: true,
  canPollTransmission: true,
  clearsBothLists: true
};

const FORK: FirmwareProfile = {
  ...UPSTREAM,
  advertisedName: 'simos.app BLE',
  version: 'v1.12',
  hasSettingReplyFlags: true,
  defaultQueueDelayMs: 0
};

export const FIRMWARE_PROFILES = {
  upstream: UPSTREAM,
  'upstream-v0.1': { ...UPSTREAM, canPollTransmission: false },
  fork: FORK,
  clone: { ...UPSTREAM, clearsBothLists: false },
  // No published build reports a version this low. It tests the minimum.
  outdated: { ...FORK, version: 'v0.1' },
  incompatible: {
    ...UPSTREAM,
    advertisedName: 'BLE_TO_ISOTP',
    isCompatible: false
  }
} satisfies Record<string, FirmwareProfile>;

export type Firmware = keyof typeof FIRMWARE_PROFILES;
