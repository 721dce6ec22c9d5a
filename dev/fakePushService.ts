import type { PushMessage, PushService } from '../src/services/PushService';

const handlers = new Set<(message: PushMessage) => void>();

export function emitPushMessage(message: PushMessage): void {
  handlers.forEach((handler) => handler(message));
}

/** Delivers the messages that the dev menu and the browser tests emit, whatever the token. */
export const fakePushService: PushService = {
  async register() {},
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
