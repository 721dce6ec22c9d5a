const OUT_OF_VIEW_DURATION_MS = 2_000;

/**
 * Returns a predicate for camera frames: whether `code` is a new scan. A code that stays in view
 * is one scan, also when two codes alternate in the frame.
 */
export function createCodeFilter(): (code: string, now: number) => boolean {
  const lastSeenTimes = new Map<string, number>();

  return (code, now) => {
    for (const [seenCode, seenAt] of lastSeenTimes) {
      if (Math.abs(now - seenAt) >= OUT_OF_VIEW_DURATION_MS) lastSeenTimes.delete(seenCode);
    }
    const isNew = !lastSeenTimes.has(code);
    lastSeenTimes.set(code, now);
    return isNew;
  };
}
