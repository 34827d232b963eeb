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
  openFromMenu,
} from './support';
import {
  allowFailedRequests,
  attachPhoto,
  comment,
  joinAsNewUser,
  PASSWORD,
  post,
  routeToDouble,
} from './support/community';

test.afterEach(allowFailedRequests);

async function logFirstDose(page) {
  await button(page, 'Log a dose').click();
  await pickPeptide(page, 'BPC-157');
  await textbox(page, 'Dose').fill('250');
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved');
}

const texts = (items) => items.map(({ text }) => text);

test('check 10: signed out, tracking makes no call and Community says it is offline', async ({
  page,
  context,
}) => {
  const backend = await routeToDouble(context);
  await onboard(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  backend.mode = 'down';
  await logFirstDose(page);
  expect(backend.calls).toEqual([]);
  await openFromMenu(page, 'Community');
  await expect(words(page, "You're offline")).toBeVisible();
  await context.setOffline(false);
  Object.assign(backend, { mode: 'up', calls: [] });
  await button(page, 'Retry').click();
  await expect.poll(() => backend.calls).not.toEqual([]);
  await expect(words(page, "You're offline")).toBeHidden();
});

test('check 10: signed in and offline, a failed post and its photo survive a restart', async ({
  page,
  context,
}) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  await attachPhoto(page);
  await button(page, 'Remove photo').waitFor();
  backend.mode = 'down';
  await post(page, 'Week one');
  await expect(words(page, 'Not sent')).toBeVisible();
  await button(page, 'Back').click();
  await logFirstDose(page);
  await page.goto('/community');
  await expect(words(page, "You're offline")).toBeVisible();
  await expect(page.getByAltText('Your photo')).toBeVisible();
  backend.mode = 'up';
  await button(page, 'Retry post').click();
  await expect(button(page, 'Comments (0)')).toBeVisible();
  expect(backend.posts).toMatchObject([{ text: 'Week one', photoPath: '/media/photo' }]);
});

test('a post or comment whose answer was lost is never sent twice', async ({ page, context }) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  backend.mode = 'deaf';
  await post(page, 'Week one');
  await expect(words(page, 'Not sent')).toBeVisible();
  backend.mode = 'up';
  await button(page, 'Retry post').click();
  await button(page, 'Comments (0)').click();

  backend.mode = 'deaf';
  await comment(page, 'So far so good');
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  backend.mode = 'up';
  await button(page, 'Send comment').click();
  await expect(textbox(page, 'Comment')).toHaveValue('');
  expect(texts(backend.posts)).toEqual(['Week one']);
  expect(texts(backend.posts[0].comments)).toEqual(['So far so good']);
});

test('an edit to a post that had arrived after all is kept', async ({ page, context }) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  backend.mode = 'deaf';
  await post(page, 'Week one');
  await expect(words(page, 'Not sent')).toBeVisible();
  backend.mode = 'up';
  await textbox(page, 'New post').fill('Week two');
  await button(page, 'Retry post').click();
  await expect(page.getByRole('alert')).toContainText('earlier version was posted');
  await expect(textbox(page, 'New post')).toHaveValue('Week two');
  expect(texts(backend.posts)).toEqual(['Week one']);
});

test('a photo added to a post that had arrived after all is kept', async ({ page, context }) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  backend.mode = 'deaf';
  await post(page, 'Week one');
  await expect(words(page, 'Not sent')).toBeVisible();
  backend.mode = 'up';
  await attachPhoto(page);
  await button(page, 'Remove photo').waitFor();
  await button(page, 'Retry post').click();
  await expect(page.getByRole('alert')).toContainText('earlier version was posted');
  await expect(page.getByAltText('Your photo')).toBeVisible();
});

test('a slow backend counts as offline, and a 401 returns to Sign in', async ({
  page,
  context,
}) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  await words(page, 'No posts yet').waitFor();
  backend.mode = 'slow';
  await button(page, 'Refresh').click();
  await expect(words(page, "You're offline")).toBeVisible({ timeout: 15_000 });
  backend.mode = 'expired';
  await button(page, 'Retry').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the feed loads older posts as it scrolls, and keeps its place after a post is opened', async ({
  page,
  context,
}) => {
  const backend = await routeToDouble(context);
  for (let number = 1; number <= 45; number++) {
    backend.addPost({ id: `post-${number}`, text: `Post ${number}` });
  }
  await joinAsNewUser(page);
  const oldest = words(page, /^Post 1$/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await button(page, 'Comments (0)').last().click();
  await button(page, 'Back').click();
  await expect(oldest).toBeInViewport();
});

test('a long thread shows its earlier comments on request', async ({ page, context }) => {
  const backend = await routeToDouble(context);
  const thread = backend.addPost({ id: 'post', text: 'Week one' });
  thread.comments = Array.from({ length: 25 }, (_, index) => ({
    ...thread,
    id: `comment-${index}`,
    text: `Comment ${index + 1}`,
  }));
  await joinAsNewUser(page);
  await page.goto('/community/posts/post');
  const topComment = words(page, /^Comment \d+$/).first();
  await expect(topComment).toHaveText('Comment 6');
  await button(page, 'Show earlier comments').click();
  await radio(page, 'Like 0').click();
  await expect(radio(page, 'Like 1')).toBeChecked();
  await expect(topComment).toHaveText('Comment 1');
  await expect(button(page, 'Show earlier comments')).toBeHidden();
});

test('a post on a slow line is still sending after leaving and returning, and then is gone', async ({
  page,
  context,
}) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  let arrive;
  backend.beforeAnswer = (route) => route === 'POST /posts' && new Promise((go) => (arrive = go));
  await post(page, 'Week one');
  await button(page, 'Back').click();
  await openFromMenu(page, 'Community');
  await expect(button(page, 'Post')).toBeDisabled();
  await expect(words(page, 'Not sent')).toBeHidden();
  arrive();
  await expect(button(page, 'Comments (0)')).toBeVisible();
  await expect(textbox(page, 'New post')).toHaveValue('');
  await expect(words(page, 'Not sent')).toBeHidden();
});

test('a draft is cleared once the feed shows that it arrived', async ({ page, context }) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  await words(page, 'No posts yet').waitFor();
  backend.mode = 'deaf';
  await post(page, 'Week one');
  await expect(words(page, 'Not sent')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Comments (0)')).toBeVisible();
  await expect(textbox(page, 'New post')).toHaveValue('');
  await expect(words(page, 'Not sent')).toBeHidden();
});

test('a server error is said as such, and the draft is kept', async ({ page, context }) => {
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  await words(page, 'No posts yet').waitFor();
  backend.mode = 'broken';
  await post(page, 'Week one');
  await expect(words(page, 'The community server had an error')).toBeVisible();
  await expect(button(page, 'Retry post')).toBeVisible();
  await button(page, 'Refresh').click();
  await expect(words(page, /^Server error$/)).toBeVisible();
  await expect(words(page, "You're offline")).toBeHidden();
});

async function typeComment(page, context) {
  const backend = await routeToDouble(context);
  backend.addPost({ id: 'post', text: 'Week one' });
  await joinAsNewUser(page);
  await button(page, 'Comments (0)').click();
  await textbox(page, 'Comment').fill('So far so good');
  return backend;
}

test('a session that expires under a comment says so, and keeps the words', async ({
  page,
  context,
}) => {
  const backend = await typeComment(page, context);
  backend.beforeAnswer = (route) => route.endsWith('/comments') && (backend.mode = 'expired');
  await button(page, 'Send comment').click();
  await expect(page.getByRole('alert')).toContainText('Your session has expired. Sign in again.');

  Object.assign(backend, { mode: 'up', beforeAnswer() {} });
  await textbox(page, 'Email').fill('member@example.com');
  await textbox(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(textbox(page, 'Comment')).toHaveValue('So far so good');
  await button(page, 'Send comment').click();
  await expect(textbox(page, 'Comment')).toHaveValue('');
  expect(texts(backend.posts[0].comments)).toEqual(['So far so good']);
});

for (const [lines, earlier] of [
  [150, 0],
  [150, 19],
  [1, 19],
]) {
  test(`a comment scrolls into view under a ${lines}-line post and ${earlier} others`, async ({
    page,
    context,
  }) => {
    const backend = await routeToDouble(context);
    const thread = backend.addPost({ id: 'post', text: 'Week one.\n'.repeat(lines) });
    thread.comments = Array.from({ length: earlier }, (_, index) => ({
      ...thread,
      id: `comment-${index}`,
      text: 'Well done.\n'.repeat(1 + (index % 12)),
    }));
    await joinAsNewUser(page);
    await page.goto('/community/posts/post');
    await comment(page, 'So far so good');
    await expect(textbox(page, 'Comment')).toHaveValue('');
    await expect(words(page, 'So far so good')).toBeInViewport({ ratio: 1 });
  });
}

test('the longest name stays whole in a post’s menu on a narrow screen', async ({
  page,
  context,
}) => {
  const backend = await routeToDouble(context);
  const authorName = 'W'.repeat(40);
  backend.addPost({ id: 'post', text: 'Week one', authorId: 'other', authorName });
  await page.setViewportSize({ width: 320, height: 640 });
  await joinAsNewUser(page);
  await button(page, `More for ${authorName}'s post`).click();
  const menu = page.getByRole('dialog');
  await expect(button(menu, 'Close')).toBeInViewport({ ratio: 1 });
  await expect(menu.getByRole('heading')).toBeInViewport({ ratio: 1 });
  await button(menu, 'Block').click();
  await expect(words(page, `Block ${authorName}?`)).toBeInViewport({ ratio: 1 });
});

test('posting works at a plain HTTP address, where a browser has no randomUUID', async ({
  page,
  context,
}) => {
  await context.addInitScript(() => delete Crypto.prototype.randomUUID);
  const backend = await routeToDouble(context);
  await joinAsNewUser(page);
  await post(page, 'Week one');
  await button(page, 'Comments (0)').click();
  await comment(page, 'So far so good');
  await expect(textbox(page, 'Comment')).toHaveValue('');
  expect(texts(backend.posts[0].comments)).toEqual(['So far so good']);
});

test('a comment is kept when another tab is the first to find the session expired', async ({
  page,
  context,
}) => {
  const backend = await typeComment(page, context);
  await page.route('**/pushes?*', (route) => route.abort());
  backend.mode = 'expired';
  await (await context.newPage()).goto('/community');
  await expect(page.getByRole('alert')).toContainText('Your session has expired.');

  backend.mode = 'up';
  await textbox(page, 'Email').fill('member@example.com');
  await textbox(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(textbox(page, 'Comment')).toHaveValue('So far so good');
});
