/** A notice that an event's data changed on the server. */
export interface PushMessage {
  type: 'event_updated';
  eventId: string;
}

/** A push channel. It names no vendor, and every screen also works without one. */
export interface PushService {
  /** Subscribes this device to the messages addressed to `token`, the member's `pushToken`. */
  register(token: string): Promise<void>;
  /** Returns the function that unsubscribes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
