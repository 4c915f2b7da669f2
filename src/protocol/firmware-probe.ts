import { MAX_TIMEOUT_COUNT, type AdapterClient } from './adapter-client';
import { decodePaddedText, formatHex } from './bytes';
import { PART_NUMBER_IDENTIFIER } from './identifier-reads';
import { parseReply, type UdsRequest } from './uds';

export const MIN_FIRMWARE_VERSION = 0.2;
/** The only release that sends the transmission's poll list to the engine. */
export const MISROUTING_FIRMWARE_VERSION = 'v0.1';

type FirmwareProbeResult =
  | { kind: 'compatible'; firmwareVersion: string | null }
  | { kind: 'firmwareTooOld'; firmwareVersion: string }
  | { kind: 'incompatibleAdapter' };

/** Uses a settings read, which needs no car and does not stop polling. */
export async function isAdapterResponding(
  client: AdapterClient
): Promise<boolean> {
  for (let attempt = 0; attempt < MAX_TIMEOUT_COUNT; attempt += 1) {
    if (await client.readSetting('pollDelay')) {
      return true;
    }
  }

  return false;
}

/** Releases are numbered as decimals: v0.4 is later than v0.31. */
function isFirmwareTooOld(firmwareVersion: string): boolean {
  const match = /\d+\.\d+/.exec(firmwareVersion);

  return match !== null && Number(match[0]) < MIN_FIRMWARE_VERSION;
}

/** Puts nothing on the CAN bus, so it works with the ignition off. */
export async function probeFirmware(
  client: AdapterClient
): Promise<FirmwareProbeResult> {
  client.sendCommand({ kind: 'stopPolling', controller: 'engine' });

  if (!(await isAdapterResponding(client))) {
    return { kind: 'incompatibleAdapter' };
  }

  const versionBytes = await client.readSetting('firmwareVersion');
  const firmwareVersion = versionBytes && decodePaddedText(versionBytes);

  return firmwareVersion !== null && isFirmwareTooOld(firmwareVersion)
    ? { kind: 'firmwareTooOld', firmwareVersion }
    : { kind: 'compatible', firmwareVersion };
}

/**
 * Detects firmware v0.1, which reports no version and would return the
 * engine's values for the transmission's PIDs. It compares the transmission's
 * part number as read directly and as polled.
 */
export async function isTransmissionMisrouted(
  client: AdapterClient
): Promise<boolean> {
  const request: UdsRequest = {
    kind: 'read',
    controller: 'transmission',
    identifiers: [PART_NUMBER_IDENTIFIER]
  };

  client.sendCommand({ kind: 'setDelay', setting: 'pollDelay', delayMs: 100 });
  const directReply = await client.addPollRequest(request);
  let isMisrouted = false;

  if (directReply.kind === 'positive') {
    client.startPolling();
    const polledReply = await client.waitForPolledReply();

    isMisrouted =
      polledReply !== null &&
      parseReply(request, polledReply.payload)?.kind === 'positive' &&
      formatHex(polledReply.payload) !== formatHex(directReply.payload);
  }

  await client.stopPolling();

  return isMisrouted;
}
