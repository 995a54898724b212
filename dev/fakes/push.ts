import type { PushMessage, PushService } from '@/platform';

const DEVICE_TOKEN = 'development-device-token';

const listeners = new Set<(message: PushMessage) => void>();

/** Stands in for a push vendor: it logs, and emits the messages passed to `emitPushMessage`. */
export const fakePushService: PushService = {
  async register() {
    console.info(`[push] Registered ${DEVICE_TOKEN}`);
    return DEVICE_TOKEN;
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

function emitPushMessage(message: PushMessage): void {
  console.info(`[push] ${message.title}: ${message.body}`);
  listeners.forEach((listener) => listener(message));
}

// Callable from the debugger's console.
Object.assign(globalThis, { emitPushMessage });
