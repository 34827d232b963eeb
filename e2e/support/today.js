import { button } from './controls';

/** From Today, opens one of the screens that have no shortcut. */
export async function openFromMenu(page, name) {
  await button(page, 'Menu').click();
  await button(page.getByRole('dialog'), name).click();
}
