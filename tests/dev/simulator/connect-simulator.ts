import { formatHex, parseHex } from '../../../dev/simulator/bytes';
import {
  createSimulator,
  SIMULATED_DEVICE_ID
} from '../../../dev/simulator/simulator';
import { createVirtualClock } from '../../../dev/simulator/virtual-clock';

const REQUEST_IDS = { engine: 'E807E007', transmission: 'E907E107' };
const HEADER_HEX_LENGTH = 16;

export function createRequestHex(flagsHex, controller, payloadHex) {
  const byteCount = parseHex(payloadHex).length;
  const lengthHex = formatHex([byteCount & 0xff, byteCount >> 8]);

  return `F1${flagsHex}${REQUEST_IDS[controller]}${lengthHex}${payloadHex}`;
}

/** A connected simulator, and a phone that speaks raw hex. */
export async function connectSimulator(options = {}) {
  const clock = createVirtualClock();
  const simulator = createSimulator({ clock, ...options });
  const notifications = [];
  simulator.transport.onNotify(packet => notifications.push(formatHex(packet)));
  void simulator.transport.connect(SIMULATED_DEVICE_ID);
  await clock.advance(300);

  function writeHex(packetHex) {
    return simulator.transport.write(Uint8Array.from(parseHex(packetHex)));
  }

  /** Resolves to the payloads that arrive within 500 ms. */
  async function sendRequest(payloadHex, controller = 'engine') {
    notifications.length = 0;
    await writeHex(createRequestHex('00', controller, payloadHex));
    await clock.advance(500);

    return notifications.map(hex => hex.slice(HEADER_HEX_LENGTH));
  }

  return { clock, simulator, notifications, writeHex, sendRequest };
}
