import { randomUUID } from 'node:crypto';
import { button, expect, radio, test as base, textbox, toast, words } from './support';
import {
  allowFailedRequests,
  attachPhoto,
  comment,
  joinAsNewUser,
  post,
} from './support/community';

// These run against the real backend, in two browsers. They share one feed, so they take turns.
const test = base.extend({
  async reader({ browser }, runTest) {
    const page = await browser.newPage();
    await runTest(page);
    await page.close();
  },
});
test.describe.configure({ mode: 'default', timeout: 90_000 });
test.afterEach(allowFailedRequests);

/** The author posts, and the reader opens that post. Answers its text. */
async function postAndOpen(author, reader) {
  const text = `Week one <b>${randomUUID()}</b>`;
  await post(author, text);
  await expect(textbox(author, 'New post')).toHaveValue('');
  await joinAsNewUser(reader, 'Reader');
  await expect(words(reader, text)).toBeVisible();
  await button(reader, 'Comments (0)').first().click();
  return text;
}

async function fromMenu(page, subject, action) {
  await button(page, `More for ${subject}`).first().click();
  await button(page, action).click();
}

test('check 11: a comment from another browser alerts the author and opens the post', async ({
  page,
  reader,
}) => {
  await joinAsNewUser(page, 'Author');
  await attachPhoto(page);
  await button(page, 'Remove photo').waitFor();
  await postAndOpen(page, reader);
  await button(page, 'Back').click();
  await expect(reader.getByRole('img', { name: 'Photo by Author' })).toBeVisible();
  await comment(reader, 'Well done');

  await expect(toast(page)).toContainText('Reader commented on your post.', { timeout: 15_000 });
  await button(page, 'Open').click();
  await expect(page).toHaveURL(reader.url());
  await expect(words(page, 'Well done')).toBeVisible();
});

test('replies wait in the feed, through a restart, until their post is opened', async ({
  page,
  reader,
}) => {
  await joinAsNewUser(page, 'Author');
  await postAndOpen(page, reader);
  await radio(reader, 'Support 0').click();
  await expect(radio(reader, 'Support 1')).toBeChecked();
  await comment(reader, 'Well done');
  await expect(words(reader, 'Well done')).toBeVisible();

  const waiting = page.getByRole('button', { name: /commented on your post. It has 1 more reply/ });
  await waiting.waitFor({ timeout: 25_000 });
  await page.reload();
  await waiting.click();
  await expect(radio(page, 'Support 1')).not.toBeChecked();
  await button(page, 'Back').click();
  await expect(button(page, 'Comments (1)').first()).toBeVisible();
  await expect(waiting).toBeHidden();
});

test('a member reports a post, blocks its author and undoes the block', async ({
  page,
  reader,
}) => {
  await joinAsNewUser(page, 'Author');
  const text = await postAndOpen(page, reader);
  await fromMenu(reader, "Author's post", 'Report');
  await expect(toast(reader)).toHaveText('Reported to the moderators');
  await fromMenu(reader, "Author's post", 'Block');
  await button(reader.getByRole('dialog', { name: 'Block Author?' }), 'Block').click();
  await expect(textbox(reader, 'New post')).toBeVisible();
  await expect(words(reader, text)).toBeHidden();

  await reader.goto('/settings');
  await button(reader, 'Blocked members').click();
  await button(reader, 'Unblock Author').click();
  await expect(words(reader, 'You have not blocked anyone.')).toBeVisible();
  await reader.goto('/community');
  await expect(words(reader, text)).toBeVisible();
});

test('a block takes the member’s notices, reactions and comments at once', async ({
  page,
  reader,
}) => {
  await joinAsNewUser(page, 'Author');
  await postAndOpen(page, reader);
  await radio(reader, 'Like 0').click();
  await comment(reader, 'For sale');
  await expect(words(reader, 'For sale')).toBeVisible();
  await button(reader, 'Back').click();
  await post(reader, 'All for sale');
  await expect(textbox(reader, 'New post')).toHaveValue('');

  await page.reload();
  const notice = page.getByRole('button', { name: /Reader commented on your post/ });
  await expect(notice).toBeVisible();
  await fromMenu(page, "Reader's post", 'Block');
  await button(page.getByRole('dialog', { name: 'Block Reader?' }), 'Block').click();
  await expect(notice).toBeHidden();
  await expect(words(page, 'All for sale')).toBeHidden();
  await expect(page.getByRole('radio', { name: /^Like/ }).first()).toHaveAccessibleName('Like 0');
  await expect(page.getByRole('button', { name: /^Comments/ }).first()).toHaveAccessibleName(
    'Comments (0)',
  );
});

test('members delete their own comment and post', async ({ page, reader }) => {
  await joinAsNewUser(page, 'Author');
  const text = await postAndOpen(page, reader);
  await comment(reader, 'Well done');
  await fromMenu(reader, "Reader's comment", 'Delete');
  await button(reader.getByRole('dialog', { name: 'Delete this comment?' }), 'Delete').click();
  await expect(words(reader, 'No comments yet')).toBeVisible();

  await fromMenu(page, "Author's post", 'Delete');
  await button(page.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect(words(page, text)).toBeHidden();
  await reader.reload();
  await expect(words(reader, 'This post is not here')).toBeVisible();
  await button(reader, 'Go to the feed').click();
  await expect(textbox(reader, 'New post')).toBeVisible();
});

test('text past the limit and a file that is no photo are refused, and nothing is lost', async ({
  page,
}) => {
  await joinAsNewUser(page, 'Author');
  await post(page, 'x'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText('A post can have at most 2,000 characters.');
  await attachPhoto(page, { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('hi') });
  await expect(words(page, 'That file could not be read as a photo')).toBeVisible();
  await button(page, 'OK').click();
  await expect(textbox(page, 'New post')).toHaveValue('x'.repeat(2001));
});
