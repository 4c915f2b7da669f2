import type { Firmware } from '../simulator/adapter/firmware';
import { DEFAULT_LINK_MODEL } from '../simulator/link-model';
import type { Simulator } from '../simulator/simulator';

const ENGINE_SPEED_IDENTIFIER = 'F40C';
const INTAKE_TEMPERATURE_IDENTIFIER = '1001';
const SECURITY_ACCESS_DENIED = 0x33;
const PENDING_DURATION_MS = 60;
const OVERHEATED_INTAKE_CELSIUS = 68;
const MIN_MTU = 23;

interface PanelAction {
  label: string;
  run(simulator: Simulator): void;
}

export interface PanelToggle {
  label: string;
  hint?: string;
  apply(simulator: Simulator, isOn: boolean): void;
}

export const PANEL_ACTIONS: readonly PanelAction[] = [
  { label: 'Clean pull', run: simulator => simulator.startPull() },
  {
    label: 'Pull with knock',
    run: simulator => simulator.startPull({ hasKnock: true })
  },
  { label: 'Drop the link', run: simulator => simulator.dropLink() },
  {
    label: 'Send garbage',
    run: simulator => simulator.injectNotification('F2 07 DE AD BE EF')
  }
];

const CAR_TOGGLES: readonly PanelToggle[] = [
  {
    label: 'Freeze the drive',
    apply: (simulator, isOn) => simulator.setDriveFrozen(isOn)
  },
  {
    label: 'Hot intake air',
    hint: `Holds it at ${OVERHEATED_INTAKE_CELSIUS} °C`,
    apply: (simulator, isOn) =>
      simulator.setVariable(
        'intakeCelsius',
        isOn ? OVERHEATED_INTAKE_CELSIUS : null
      )
  },
  {
    label: 'Ignition off',
    apply: (simulator, isOn) => simulator.setIgnition(!isOn)
  },
  {
    label: 'Refuse engine speed',
    hint: `Identifier ${ENGINE_SPEED_IDENTIFIER}`,
    apply: ({ engine }, isOn) =>
      isOn
        ? engine.refuseIdentifier(ENGINE_SPEED_IDENTIFIER)
        : engine.restoreIdentifier(ENGINE_SPEED_IDENTIFIER)
  },
  {
    label: 'Omit intake temperature',
    hint: `Identifier ${INTAKE_TEMPERATURE_IDENTIFIER}`,
    apply: ({ engine }, isOn) =>
      isOn
        ? engine.omitIdentifier(INTAKE_TEMPERATURE_IDENTIFIER)
        : engine.restoreIdentifier(INTAKE_TEMPERATURE_IDENTIFIER)
  },
  {
    label: 'Engine refuses everything',
    apply: ({ engine }, isOn) =>
      engine.setRefusalCode(isOn ? SECURITY_ACCESS_DENIED : null)
  },
  {
    label: 'Engine answers “pending”',
    hint: `Each reply follows ${PENDING_DURATION_MS} ms later`,
    apply: ({ engine }, isOn) =>
      engine.setResponsePending(isOn ? PENDING_DURATION_MS : null)
  },
  {
    label: 'Engine is unpatched',
    hint: 'Refuses mode 3E',
    apply: (simulator, isOn) => simulator.setMode3ePatch(isOn ? 'none' : '3E02')
  },
  {
    label: 'Transmission is silent',
    apply: ({ transmission }, isOn) => transmission.setSilent(isOn)
  }
];

const BLUETOOTH_TOGGLES: readonly PanelToggle[] = [
  {
    label: 'Adapter unplugged',
    apply: (simulator, isOn) => simulator.setAdapterPowered(!isOn)
  },
  {
    label: 'Connecting fails',
    apply: (simulator, isOn) => simulator.setConnectFailing(isOn)
  },
  {
    label: 'Bluetooth off',
    apply: (simulator, isOn) => simulator.setBluetoothState(isOn ? 'off' : 'on')
  },
  {
    label: 'Permission denied',
    apply: (simulator, isOn) => simulator.setPermissionGranted(!isOn)
  },
  {
    label: `MTU stays at ${MIN_MTU}`,
    hint: 'From the next connection',
    apply: (simulator, isOn) =>
      simulator.setMtu(isOn ? MIN_MTU : DEFAULT_LINK_MODEL.mtu)
  }
];

export const PANEL_TOGGLE_SECTIONS = [
  { title: 'Car', toggles: CAR_TOGGLES },
  { title: 'Bluetooth', toggles: BLUETOOTH_TOGGLES }
];

export const FIRMWARE_OPTIONS: readonly { value: Firmware; label: string }[] = [
  { value: 'upstream', label: 'Upstream' },
  { value: 'fork', label: 'Fork' },
  { value: 'outdated', label: 'Too old' },
  { value: 'incompatible', label: 'Other' }
];
