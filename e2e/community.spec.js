import { randomUUID } from 'node:crypto';
import {
  button,
  expect,
  onboard,
  pickPeptide,
  radio,
  test,
  textbox,
  toast,
  words,
} from './support';
import { communityDouble } from './support/community-double';

// The browser logs each request that these tests make fail.
test.afterEach(({ browserProblems }) => {
  const others = browserProblems.filter((text) => !text.startsWith('Failed to load resource'));
  browserProblems.splice(0, Infinity, ...others);
});

async function join(page, name) {
  await onboard(page, '/community');
  await radio(page, 'Join').click();
  await textbox(page, 'Name').fill(name);
  await textbox(page, 'Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password').fill('a long password');
  await page.getByRole('switch', { name: 'I accept the community rules' }).click();
  await button(page, 'Create account').click();
  await expect(textbox(page, 'New post')).toBeVisible();
}

async function logFirstDose(page) {
  await page.goto('/log');
  await pickPeptide(page, 'BPC-157');
  await textbox(page, 'Dose').fill('250');
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved');
}

test('check 10: signed out, tracking makes no call and Community says it is offline', async ({
  page,
  context,
}) => {
  const backend = await communityDouble(context);
  backend.mode = 'down';
  await onboard(page, '/settings');
  await logFirstDose(page);
  await page.goto('/today');
  await button(page, 'Community').waitFor();
  expect(backend.calls).toBe(0);
  await button(page, 'Community').click();
  await expect(words(page, "You're offline")).toBeVisible();
  backend.mode = 'up';
  await button(page, 'Retry').click();
  await expect(words(page, "You're offline")).toBeHidden();
});

test('check 10: signed in and offline, a failed post survives a restart', async ({
  page,
  context,
}) => {
  const backend = await communityDouble(context);
  await join(page, 'Ada');
  backend.mode = 'down';
  await textbox(page, 'New post').fill('Week one');
  await button(page, 'Post').click();
  await expect(words(page, 'Not sent')).toBeVisible();
  await logFirstDose(page);
  await page.goto('/community');
  await expect(words(page, "You're offline")).toBeVisible();
  backend.mode = 'up';
  await button(page, 'Retry post').click();
  await expect(button(page, 'Comments (0)')).toBeVisible();
  expect(backend.posts.map(({ text }) => text)).toEqual(['Week one']);
});

test('a slow backend counts as offline, and a 401 returns to Sign in', async ({
  page,
  context,
}) => {
  const backend = await communityDouble(context);
  await join(page, 'Ada');
  backend.mode = 'slow';
  await button(page, 'Refresh').click();
  await expect(words(page, "You're offline")).toBeVisible({ timeout: 15_000 });
  backend.mode = 'expired';
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('check 11: a comment from another browser alerts the author and opens the post', async ({
  page,
  browser,
}) => {
  test.slow();
  await join(page, 'Ada');
  await textbox(page, 'New post').fill('Week one');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles('assets/icon.png');
  await button(page, 'Remove photo').waitFor();
  await button(page, 'Post').click();
  await expect(page.getByAltText('Photo by Ada').first()).toBeVisible();

  const other = await browser.newPage();
  await join(other, 'Ben');
  await radio(other, 'Support 0').first().click();
  await expect(radio(other, 'Support 1').first()).toBeChecked();
  await button(other, 'Comments (0)').first().click();
  await textbox(other, 'Comment').fill('Well done');
  await button(other, 'Send comment').click();
  await expect(words(other, 'Well done')).toBeVisible();
  await other.close();

  await button(page, 'Open').click();
  await expect(page).toHaveURL(/community\/posts\//);
  await expect(page.getByText('Well done', { exact: true })).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign out')).toBeHidden();
});
