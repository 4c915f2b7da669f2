import type { Controller } from '../../../src/protocol/controller';
import type { Bytes } from '../bytes';
import type { LinkModel } from '../link-model';
import type { Timeline } from '../timeline';
import { type ControllerReply, createCanLink } from './can-link';
import type { FirmwareProfile } from './firmware';
import {
  findController,
  FLAG_PERSIST_ADD,
  FLAG_PERSIST_CLEAR,
  FLAG_PERSIST_ENABLE,
  FLAG_SETTING,
  FLAG_SETTING_GET,
  type Frame,
  getReplyIds
} from './frame';
import { createNotificationPackets } from './notification-packets';
import { createPersistTask, type PersistTask } from './persist-task';
import {
  type AdapterSettings,
  createDefaultSettings,
  readSetting,
  writeSetting
} from './settings';
import { createWriteParser } from './write-parser';

interface AdapterOptions {
  timeline: Timeline;
  link: LinkModel;
  firmware: FirmwareProfile;
  initialUptimeMs: number;
  answerRequest(controller: Controller, request: Bytes): ControllerReply[];
  onFrameReceived(frame: Frame): void;
}

interface Subscriber {
  mtu: number;
  notify(packet: Bytes): void;
}

/** The adapter's firmware, from one boot until it loses power. */
export interface Adapter {
  firmware: FirmwareProfile;
  settings: AdapterSettings;
  /** Until this is called, replies are discarded. */
  subscribe(subscriber: Subscriber): void;
  handleWrite(packet: Bytes): void;
  handleDisconnect(): void;
  setCongested(isCongested: boolean): void;
  isPolling(): boolean;
}

interface ControllerPort {
  sendRequest(request: Bytes): void;
  persistTask: PersistTask;
}

export function createAdapter(options: AdapterOptions): Adapter {
  const { timeline, link, firmware } = options;
  const uptimeOffsetMs = options.initialUptimeMs - timeline.getTimeMs();
  const settings = createDefaultSettings(firmware);
  const parseWrite = createWriteParser(handleFrame);
  const ports = {
    engine: createPort('engine'),
    transmission: createPort('transmission')
  };
  const persistTasks = Object.values(ports).map(port => port.persistTask);
  let subscriber: Subscriber | null = null;
  let queuedFrames: Frame[] = [];
  let isCongested = false;
  let isPersistEnabled = false;

  function createPort(controller: Controller): ControllerPort {
    const sendRequest = createCanLink({
      timeline,
      link,
      getStMinMs: () =>
        settings.stMinMicroseconds[controller] / 1000 ||
        link.controllerStMinMs[controller],
      answerRequest: request => options.answerRequest(controller, request),
      onReply: payload => forwardReply(controller, payload)
    });
    const persistTask = createPersistTask({
      timeline,
      getDelayMs: getPersistDelayMs,
      sendRequest
    });

    return { sendRequest, persistTask };
  }

  function getPersistDelayMs(): number {
    // The frame that the firmware is trying to send has left its queue.
    const waitingFrameCount = Math.max(queuedFrames.length - 1, 0);

    return settings.persistDelayMs + waitingFrameCount * settings.queueDelayMs;
  }

  function sendQueuedFrames(): void {
    if (isCongested) {
      return;
    }

    const frames = queuedFrames;
    queuedFrames = [];

    if (subscriber !== null) {
      const { mtu, notify } = subscriber;
      createNotificationPackets(frames, mtu).forEach(packet => notify(packet));
    }
  }

  function forwardReply(controller: Controller, payload: Bytes): void {
    if (isPersistEnabled) {
      const uptimeMs = Math.floor(timeline.getTimeMs() + uptimeOffsetMs);
      const timestampWords = { rxId: uptimeMs >>> 16, txId: uptimeMs & 0xffff };
      queuedFrames.push({ flags: 0, ...timestampWords, payload });
      ports[controller].persistTask.handleReply();
    } else {
      queuedFrames.push({ flags: 0, ...getReplyIds(controller), payload });
    }

    sendQueuedFrames();
  }

  function setPersistEnabled(isEnabled: boolean): void {
    isPersistEnabled = isEnabled;
    persistTasks.forEach(task => task.setEnabled(isEnabled));
  }

  function clearPersist(): void {
    setPersistEnabled(false);
    persistTasks.forEach(task => task.clearRequests());
  }

  function handleClearFrame(frame: Frame): void {
    const controller = findController(frame);

    if (firmware.clearsBothLists || isPersistEnabled) {
      clearPersist();
    } else if (controller !== null) {
      ports[controller].persistTask.clearRequests();
    }
  }

  function handleSettingFrame(frame: Frame): boolean {
    if (!(frame.flags & FLAG_SETTING_GET)) {
      persistTasks.forEach(task => task.skipIdleCycles());

      return writeSetting(settings, frame);
    }

    if (frame.payload.length > 0) {
      return false;
    }

    const reply = readSetting(settings, firmware, frame);

    if (reply !== null) {
      queuedFrames.push(reply);
    }

    return true;
  }

  function handleRequestFrame(frame: Frame): boolean {
    const { flags, payload } = frame;
    const controller = payload.length > 0 ? findController(frame) : null;
    const wasPersistEnabled = isPersistEnabled;

    if (flags & FLAG_PERSIST_CLEAR) {
      handleClearFrame(frame);
    }

    if (flags & FLAG_PERSIST_ADD && !wasPersistEnabled && controller) {
      const owner = firmware.canPollTransmission ? controller : 'engine';
      ports[owner].persistTask.addRequest(payload);
    }

    if (flags & FLAG_PERSIST_ENABLE) {
      if (!wasPersistEnabled) {
        setPersistEnabled(true);
      }

      return false;
    }

    setPersistEnabled(false);

    if (controller !== null) {
      ports[controller].sendRequest(payload);
    }

    return payload.length > 0;
  }

  function handleFrame(frame: Frame): boolean {
    options.onFrameReceived(frame);

    if (!firmware.isCompatible) {
      return false;
    }

    return frame.flags & FLAG_SETTING
      ? handleSettingFrame(frame)
      : handleRequestFrame(frame);
  }

  return {
    firmware,
    settings,
    subscribe(newSubscriber) {
      subscriber = newSubscriber;
    },
    handleWrite(packet) {
      parseWrite(packet);
      sendQueuedFrames();
    },
    handleDisconnect() {
      clearPersist();
      subscriber = null;
      queuedFrames = [];
    },
    setCongested(value) {
      isCongested = value;
      sendQueuedFrames();
    },
    isPolling: () => isPersistEnabled
  };
}
