import { expect, type BrowserContext, type Page, type Request } from '@playwright/test';

// Longer than the app's animations and its search debounce.
const IDLE_DURATION_MS = 500;

const activityByContext = new WeakMap<BrowserContext, { pending: Set<Request>; time: number }>();

export function trackRequests(context: BrowserContext): void {
  const activity = { pending: new Set<Request>(), time: Date.now() };
  activityByContext.set(context, activity);

  function finishRequest(request: Request) {
    activity.pending.delete(request);
    activity.time = Date.now();
  }
  context.on('request', (request) => {
    // A navigation drops the previous document's requests without an event.
    if (request.isNavigationRequest()) {
      activity.pending.clear();
    }
    activity.pending.add(request);
  });
  context.on('requestfinished', finishRequest);
  context.on('requestfailed', finishRequest);
}

/** Waits until no request has been in flight for `IDLE_DURATION_MS`, and the fonts have loaded. */
export async function waitUntilIdle(page: Page): Promise<void> {
  const activity = activityByContext.get(page.context());
  if (!activity) {
    throw new Error('The page must come from the `page` or `openPhone` fixture.');
  }
  activity.time = Date.now();
  const getIdleDuration = () => (activity.pending.size > 0 ? 0 : Date.now() - activity.time);
  await expect
    .poll(getIdleDuration, { message: 'Expected no request in flight', intervals: [50] })
    .toBeGreaterThan(IDLE_DURATION_MS);
  await page.evaluate(() => document.fonts.ready);
}
