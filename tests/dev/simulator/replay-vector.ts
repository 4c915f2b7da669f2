import { createAdapter } from '../../../dev/simulator/adapter/adapter';
import { FIRMWARE_PROFILES } from '../../../dev/simulator/adapter/firmware';
import { formatHex, parseHex } from '../../../dev/simulator/bytes';
import { DEFAULT_LINK_MODEL } from '../../../dev/simulator/link-model';
import { createTimeline } from '../../../dev/simulator/timeline';
import { createVirtualClock } from '../../../dev/simulator/virtual-clock';

const FIRMWARE_BY_SOURCE = {
  'v1.03': FIRMWARE_PROFILES.upstream,
  'v0.1': FIRMWARE_PROFILES['upstream-v0.1'],
  'fork-v1.12': FIRMWARE_PROFILES.fork
};
const REQUEST_IDS = { engine: '7E0', transmission: '7E1' };
const REPLY_IDS = { engine: '7E8', transmission: '7E9' };
const SETTLE_DURATION_MS = 3000;

/** These vectors omit their CAN frames. Their controller asked for 2 ms. */
const STMIN_MS_BY_VECTOR_NAME = {
  one_write_request_during_segmented_send_dropped: 2,
  mode_3e_32_33_transport: 2,
  mode_3e_02_04_transport: 2
};

/** The STmin in the recorded controller's flow control frames. */
function getControllerStMinMs(vector) {
  const flowControl = vector.can_frames?.find(
    frame => frame.can_id === '7E8' && frame.payload.startsWith('30')
  );

  return flowControl
    ? parseHex(flowControl.payload)[2]
    : (STMIN_MS_BY_VECTOR_NAME[vector.name] ?? 0);
}

/** Sends each recorded reply with its recorded latency after the last request. */
function getRecordedReplies(vector, controller, requestIndex) {
  const requests = vector.ecu_requests.filter(
    request => request.can_id === REQUEST_IDS[controller]
  );
  const startMs = requests[requestIndex]?.time_ms;
  const endMs = requests[requestIndex + 1]?.time_ms ?? Infinity;

  return vector.ecu_replies
    .filter(reply => reply.can_id === REPLY_IDS[controller])
    .filter(reply => reply.time_ms > startMs && reply.time_ms <= endMs)
    .map(reply => ({
      latencyMs: reply.time_ms - startMs,
      payload: parseHex(reply.payload)
    }));
}

/** Plays a vector's phone and controllers against the simulated firmware. */
export async function replayVector(vector) {
  const clock = createVirtualClock();
  const timeline = createTimeline(clock, 1);
  const stMinMs = getControllerStMinMs(vector);
  const requests = [];
  const notifications = [];
  const adapter = createAdapter({
    timeline,
    link: {
      ...DEFAULT_LINK_MODEL,
      eightIdentifierExchangeMs: 0,
      controllerStMinMs: { engine: stMinMs, transmission: stMinMs }
    },
    firmware: FIRMWARE_BY_SOURCE[vector.firmware],
    initialUptimeMs: 0,
    answerRequest(controller, request) {
      const canId = REQUEST_IDS[controller];
      const requestIndex = requests.filter(r => r.can_id === canId).length;
      requests.push({
        time_ms: timeline.getTimeMs(),
        can_id: canId,
        payload: formatHex(request)
      });

      return getRecordedReplies(vector, controller, requestIndex);
    },
    onFrameReceived() {}
  });
  const linkActions = {
    connect() {},
    subscribe: () =>
      adapter.subscribe({
        mtu: vector.mtu,
        notify: packet =>
          notifications.push({
            time_ms: timeline.getTimeMs(),
            hex: formatHex(packet)
          })
      }),
    disconnect: () => adapter.handleDisconnect(),
    congestion_start: () => adapter.setCongested(true),
    congestion_end: () => adapter.setCongested(false)
  };

  for (const event of vector.link_events) {
    timeline.scheduleAt(event.time_ms, linkActions[event.type]);
  }

  for (const write of vector.ble_writes) {
    timeline.scheduleAt(write.time_ms, () =>
      adapter.handleWrite(parseHex(write.hex))
    );
  }

  await clock.advance(vector.ble_writes.at(-1).time_ms + SETTLE_DURATION_MS);

  return { requests, notifications };
}
