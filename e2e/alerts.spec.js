import {
  button,
  expect,
  onboard,
  saveProtocol,
  shown,
  test,
  textbox,
  toast,
  words,
} from './support';

const shownAlerts = (page) =>
  page.evaluate(async () => {
    const worker = await navigator.serviceWorker.getRegistration('/alerts/');
    const alerts = (await worker?.getNotifications()) ?? [];
    return alerts.map(({ title, actions }) => [title, ...actions.map((action) => action.title)]);
  });

/** Presses the worker's notification, or its button, as the system would report that. */
async function pressAlert(context, buttonTitle) {
  const worker = context.serviceWorkers().find((each) => each.url().endsWith('alerts-worker.js'));
  await worker.evaluate(async (title) => {
    const { registration, NotificationEvent, dispatchEvent } = globalThis;
    const [notification] = await registration.getNotifications();
    const action = notification.actions.find((each) => each.title === title)?.action;
    const click = new NotificationEvent('notificationclick', { notification, action });
    // Only the browser's own events may hold the worker open, or focus a window.
    click.waitUntil = (work) => work.catch(() => {});
    dispatchEvent(click);
  }, buttonTitle);
}

async function reachFirstAlert({ page, context }) {
  await context.grantPermissions(['notifications']);
  await page.clock.install({ time: '2027-01-06T08:00:00Z' });
  await onboard(page, '/protocols');
  await button(page, 'Create protocol').click();
  await saveProtocol(page, 'BPC-157', '250', () => textbox(page, 'Time 1').fill('09:00'));
  await expect(words(page, 'Alerts need this page to be open.')).toBeVisible();
  const worker = () =>
    page.evaluate(() =>
      navigator.serviceWorker.getRegistration('/alerts/').then((found) => found?.active?.scriptURL),
    );
  await expect.poll(worker).toContain('alerts-worker.js');
  await page.clock.runFor(1000);
  await page.clock.fastForward('01:00:00');
  await expect.poll(() => shownAlerts(page)).toEqual([['A dose is due', 'Remind me later']]);
}

test('“Remind me later” on a notification alerts again, and logs nothing', async ({
  page,
  context,
}) => {
  await reachFirstAlert({ page, context });
  await pressAlert(context, 'Remind me later');
  await expect(toast(page)).toContainText('You will be reminded at 09:30');
  expect(await shownAlerts(page)).toEqual([]);
  await page.clock.runFor(1000);
  await page.clock.fastForward('30:00');
  await expect.poll(() => shownAlerts(page)).toHaveLength(1);
  await page.goto('/today');
  await expect(shown(page, 'due-card').getByRole('button', { name: /^Done/ })).toBeVisible();
});

test('a tap on a notification opens its dose, and closes a sheet that was open', async ({
  page,
  context,
}) => {
  await reachFirstAlert({ page, context });
  await page.getByRole('button', { name: /^More for/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressAlert(context);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Save dose')).toBeVisible();
});
