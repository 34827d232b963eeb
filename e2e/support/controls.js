const exact = true;

// Screens under the current one stay in the page, hidden, so each of these looks only at what shows.
export const button = (scope, name) => scope.getByRole('button', { name, exact });
export const textbox = (scope, name) => scope.getByRole('textbox', { name, exact });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact });
export const shown = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });
export const words = (scope, text) => scope.getByText(text).filter({ visible: true });
export const momentInput = (scope, name) =>
  scope.getByLabel(name, { exact }).filter({ visible: true });
export const toast = (page) => page.getByRole('status');
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const unitChoice = (page, field, unit) =>
  radio(page.getByRole('radiogroup', { name: `Unit of ${field}` }), unit);

/** Opens the app afresh at another instant. The page's clock must be installed. */
export async function openAt(page, instant, path = '/today') {
  await page.clock.setSystemTime(instant);
  await page.goto(path);
}
