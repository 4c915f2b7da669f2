import type { Clock } from '../../src/lib/clock';
import type {
  AdapterTransport,
  BluetoothState
} from '../../src/protocol/adapter-transport';
import type { Controller } from '../../src/protocol/controller';
import type { Firmware } from './adapter/firmware';
import type { AdapterSettings } from './adapter/settings';
import type { DriveVariable } from './car/drive.types';
import type { EngineCalibration } from './car/engine-calibration';
import type { Mode3ePatch } from './car/mode-3e';
import type { LinkModel } from './link-model';

export interface SimulatorOptions {
  clock: Clock;
  /** Overrides of `DEFAULT_LINK_MODEL`. */
  link?: Partial<LinkModel>;
  /** Default: `upstream`. */
  firmware?: Firmware;
  /** The adapter's timestamps wrap at 2 ** 32 ms. Default: 0. */
  initialUptimeMs?: number;
  calibration?: EngineCalibration;
  /** Decides the sensor noise and which pulls knock. */
  seed?: number;
}

/** A simulated phone radio, adapter and car. Hex strings may hold spaces. */
export interface Simulator extends CarScript, RadioScript, NotificationScript {
  transport: AdapterTransport;
  /** Reboots the adapter with other firmware, which drops the link. */
  setFirmware(firmware: Firmware): void;
  /**
   * Unpowered, the adapter drops the link, is not found by a scan and lets a
   * connect time out after 10 s. It boots with default settings and uptime 0.
   */
  setAdapterPowered(isPowered: boolean): void;
  /** While congested, the adapter queues replies, then sends them merged. */
  setCongested(isCongested: boolean): void;
  /** Every frame that the adapter parsed, split ones reassembled. */
  getReceivedFrames(): readonly ReceivedFrame[];
  getAdapterSettings(): Readonly<AdapterSettings>;
  /** True while persist mode is on. */
  isPolling(): boolean;
}

export interface CarScript {
  engine: ControllerScript;
  transmission: ControllerScript;
  /** Fixes a quantity wherever it is read. Null returns it to the drive. */
  setVariable(variable: DriveVariable, value: number | null): void;
  /**
   * Holds every value, noise included. The drive starts with the first request
   * to the car, at about 2,400 rpm and 14 % pedal, and first pulls 4 s later.
   */
  setDriveFrozen(isFrozen: boolean): void;
  /** Jumps to a third-gear pull of about 6 s. Knock comes at 5,700 rpm. */
  startPull(options?: { hasKnock?: boolean }): void;
  /** Default: `3E02`. Other variants, and all with `none`, get `7F 3E 13`. */
  setMode3ePatch(patch: Mode3ePatch): void;
  /** Off silences both controllers and erases the mode 3E list. */
  setIgnition(isOn: boolean): void;
  /** Starts a new record. The returned array grows as the car answers. */
  recordSentValues(): readonly SentValue[];
}

/** `identifierHex` is a mode 22 identifier or, on the engine, a RAM address. */
export interface ControllerScript {
  /**
   * Answers with these bytes, in wire order, also for an identifier that the
   * car lacks. A function is called once per read.
   */
  setRawBytes(identifierHex: string, dataHex: string | (() => string)): void;
  /** Refuses each mode 22 request that holds it. Default `code`: 0x31. */
  refuseIdentifier(identifierHex: string, code?: number): void;
  /** Leaves it out of replies, like an unknown one. Alone, it gets 0x31. */
  omitIdentifier(identifierHex: string): void;
  /** Undoes the three methods above. */
  restoreIdentifier(identifierHex: string): void;
  /** Refuses every request with `code`. Null answers again. */
  setRefusalCode(code: number | null): void;
  /** Answers `7F xx 78`, then the reply `durationMs` later. Null turns it off. */
  setResponsePending(durationMs: number | null): void;
  /** Replaces the link model's latency. It is called once per request. */
  setLatency(getLatencyMs: () => number): void;
  setSilent(isSilent: boolean): void;
}

export interface RadioScript {
  setPermissionGranted(isGranted: boolean): void;
  /** Any state but `on` drops the link and fails scans and connects. */
  setBluetoothState(state: BluetoothState): void;
  /** False hides the adapter from scans. It still accepts a connect. */
  setAdvertising(isAdvertising: boolean): void;
  setConnectFailing(isFailing: boolean): void;
  /** Applies from the next connect. */
  setMtu(mtu: number): void;
  /** Loses the connection once. The app can connect again. */
  dropLink(): void;
  /** Loses the link instead of sending a write. 1 is the next write. */
  dropLinkOnWrite(writeNumber: number): void;
  isConnected(): boolean;
  /** Every packet that the app wrote, as hex. */
  getWrittenPackets(): readonly string[];
  /** Notify, disconnect and Bluetooth state listeners, plus running scans. */
  getListenerCount(): number;
}

export interface NotificationScript {
  /** Loses one packet: the next, or the next that `isTarget` accepts. */
  dropNotification(isTarget?: (packet: Uint8Array) => boolean): void;
  /** Delivers arbitrary bytes to the app, at once. */
  injectNotification(packetHex: string): void;
  /**
   * Queues packets on the phone. To suspend the app's timers as well, let the
   * time pass with `VirtualClock.skip`.
   */
  holdNotifications(): void;
  /** Delivers every held packet, at once. */
  releaseNotifications(): void;
}

export interface ReceivedFrame {
  /** Without the split flag. */
  flags: number;
  rxId: number;
  txId: number;
  payloadHex: string;
}

export interface SentValue {
  /** When the controller read it, in ms since the simulator was created. */
  timeMs: number;
  controller: Controller;
  identifierHex: string;
  dataHex: string;
  /** In the unit of its drive variable. Null for text and scripted bytes. */
  value: number | null;
}
