/** Opens `path` as a new user and passes onboarding, after which the app shows that path. */
export async function onboard(page, path = '/today') {
  await page.goto(path);
  await page.getByRole('button', { name: 'Accept and continue' }).click();
  const notNow = page.getByRole('button', { name: 'Not now' });
  await notNow.click();
  await notNow.waitFor({ state: 'hidden' });
}
