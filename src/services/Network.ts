/** Whether the API is reachable. The state is online until a check fails. */
export interface Network {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
