import { test } from '../support/screenshots';

test('loading state', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();
  // A handler that never answers keeps the request in flight.
  await page.route(/\/contacts(\?|$)/, () => undefined);

  await page.getByRole('tab', { name: t('app.tabs.contacts') }).click();
  await page.getByLabel(t('common.states.loading')).waitFor();
  await capture(page, 'states-loading', { isImmediate: true });
});

test('error and no-results states', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();
  await page.route(/\/quotations(\?|$)/, (route) => route.abort());

  await page.getByRole('tab', { name: t('app.tabs.finance') }).click();
  await page.getByRole('button', { name: t('common.actions.retry') }).waitFor();
  await capture(page, 'states-error');

  await page.getByRole('tab', { name: t('app.tabs.contacts') }).click();
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(t('common.states.no_results_title')).waitFor();
  await capture(page, 'states-no-results');
});
