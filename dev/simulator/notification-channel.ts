import { parseHex } from './bytes';
import type { NotificationScript } from './simulator.types';

type PacketPredicate = (packet: Uint8Array) => boolean;

/** The last hop to the app, where packets are lost, held or injected. */
interface NotificationChannel {
  script: NotificationScript;
  deliver(packet: Uint8Array): void;
}

export function createNotificationChannel(
  notifyApp: (packet: Uint8Array) => void
): NotificationChannel {
  const dropPredicates: PacketPredicate[] = [];
  let heldPackets: Uint8Array[] | null = null;

  return {
    deliver(packet) {
      if (dropPredicates[0]?.(packet)) {
        dropPredicates.shift();
      } else if (heldPackets !== null) {
        heldPackets.push(packet);
      } else {
        notifyApp(packet);
      }
    },
    script: {
      dropNotification(isTarget = () => true) {
        dropPredicates.push(isTarget);
      },
      injectNotification(packetHex) {
        notifyApp(Uint8Array.from(parseHex(packetHex)));
      },
      holdNotifications() {
        heldPackets ??= [];
      },
      releaseNotifications() {
        const packets = heldPackets ?? [];
        heldPackets = null;
        packets.forEach(packet => notifyApp(packet));
      }
    }
  };
}
