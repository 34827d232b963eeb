import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { communityDouble } from '../../test/community-double';
import { onboard } from './onboard';
import { button, radio, textbox } from './controls';

export const PASSWORD = 'a long password';

/** Answers the app's calls from memory, in place of the real backend. */
export async function routeToDouble(context) {
  const double = communityDouble();
  await context.route(`${process.env.EXPO_PUBLIC_API_URL}/**`, async (route, request) => {
    const { authorization, 'content-type': type } = request.headers();
    const body = type?.includes('json') ? request.postDataJSON() : null;
    const method = request.method();
    const answer = await double.answer({ method, url: request.url(), body, authorization });
    return answer ? route.fulfill({ status: answer.status, json: answer.body }) : route.abort();
  });
  return double;
}

/** The browser logs each request that a test makes fail. */
export function allowFailedRequests({ browserProblems }) {
  const others = browserProblems.filter((text) => !text.startsWith('Failed to load resource'));
  browserProblems.splice(0, Infinity, ...others);
}

/** Creates an account from the Sign-in screen, and answers its email. */
export async function join(page, name) {
  const email = `${randomUUID()}@example.com`;
  await radio(page, 'Join').click();
  await textbox(page, 'Name').fill(name);
  await textbox(page, 'Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('switch', { name: 'I accept the community rules' }).click();
  await button(page, 'Create account').click();
  await expect(textbox(page, 'New post')).toBeVisible();
  return email;
}

export async function joinAsNewUser(page, name = 'Member') {
  await onboard(page, '/community');
  return join(page, name);
}

export async function attachPhoto(page, file = 'assets/icon.png') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles(file);
}

export async function post(page, text) {
  await textbox(page, 'New post').fill(text);
  await button(page, 'Post').click();
}

export async function comment(page, text) {
  await textbox(page, 'Comment').fill(text);
  await button(page, 'Send comment').click();
}
