import { button, expect, onboard, radio, test, textbox, words } from './support';
import {
  allowFailedRequests,
  join,
  joinAsNewUser,
  PASSWORD,
  routeToDouble,
} from './support/community';

test.afterEach(allowFailedRequests);

const alerts = (page) => page.getByRole('alert');

test('Sign in names each mistake beside its field', async ({ page }) => {
  await onboard(page, '/community');
  await radio(page, 'Join').click();
  await textbox(page, 'Email').fill('member@');
  await page.getByLabel('Password').fill('short');
  await button(page, 'Create account').click();
  await expect(alerts(page)).toHaveText([
    'Enter a name.',
    'Enter a valid email.',
    'Use a password of at least 8 characters.',
    'Accept the community rules to join.',
  ]);
  await radio(page, 'Sign in').click();
  await textbox(page, 'Email').fill('nobody@example.com');
  await button(page, 'Sign in').click();
  await expect(alerts(page)).toHaveText('The email or password is wrong.');
});

test('signing out asks about an unsent post, and a deleted account is gone', async ({ page }) => {
  const email = await joinAsNewUser(page);
  async function signIn() {
    await page.goto('/community');
    await textbox(page, 'Email').fill(` ${email.toUpperCase()} `);
    await page.getByLabel('Password').fill(PASSWORD);
    await page.keyboard.press('Enter');
  }
  await textbox(page, 'New post').fill('Unsent');
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Sign out')).toBeHidden();

  await signIn();
  await expect(textbox(page, 'New post')).toHaveValue('');
  await page.goto('/settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign out')).toBeHidden();
  await signIn();
  await expect(alerts(page)).toHaveText('The email or password is wrong.');
});

test('another tab follows a sign-out and the next member', async ({ page, context }) => {
  await joinAsNewUser(page, 'First');
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  await button(otherTab, 'Sign out').click();
  await join(page, 'Second');
  await expect(words(otherTab, 'Signed in as Second')).toBeVisible();
});

test.describe('Google, played by a page that sends its pop-up straight back', () => {
  async function continueWithGoogle({ page, context }, answerTo) {
    const backend = await routeToDouble(context);
    await context.route('https://accounts.google.com/**', (route, request) => {
      const asked = Object.fromEntries(new URL(request.url()).searchParams);
      const back = `${asked.redirect_uri}#${new URLSearchParams(answerTo(asked))}`;
      const body = `<script>location.replace(${JSON.stringify(back)})</script>`;
      return route.fulfill({ contentType: 'text/html', body });
    });
    await onboard(page, '/community');
    await button(page, 'Continue with Google').click();
    await button(page, 'Accept the rules').click();
    return backend;
  }

  test('its ID token goes to the backend', async ({ page, context }) => {
    const backend = await continueWithGoogle({ page, context }, (asked) => ({
      state: asked.state,
      id_token: `${asked.response_type} for ${asked.client_id}`,
    }));
    await expect(textbox(page, 'New post')).toBeVisible();
    expect(backend.calls).toContainEqual({
      route: 'POST /auth/google',
      body: { idToken: 'id_token for test-client' },
    });
  });

  test('an answer to another request is turned down', async ({ page, context }) => {
    await continueWithGoogle({ page, context }, () => ({ state: 'another', id_token: 'token' }));
    await expect(words(page, 'Google could not sign you in')).toBeVisible();
  });
});
