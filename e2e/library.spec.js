import { expect, onboard, radio, test, textbox, words } from './support';

const SEARCHES = [
  ['glp1', 'Glossary', /^GLP-1$/],
  ['ss31', 'Peptides', /^Elamipretide$/],
  ['mL', 'Glossary', /^Concentration$/],
  ['Blend', 'Glossary', /^Blend$/],
];

test('a search finds its entry from either section', async ({ page }) => {
  await onboard(page, '/library');
  const search = textbox(page, 'Search the library');
  for (const start of ['Peptides', 'Glossary']) {
    for (const [query, section, name] of SEARCHES) {
      await search.fill('');
      await radio(page, start).click();
      await search.pressSequentially(query);
      await expect(radio(page, section)).toBeChecked();
      await expect(words(page, name)).toBeInViewport();
    }
  }
});

test('the other section keeps a search that it can answer', async ({ page }) => {
  await onboard(page, '/library');
  await textbox(page, 'Search the library').fill('glp1');
  await radio(page, 'Peptides').click();
  await expect(words(page, /^Semaglutide$/)).toBeVisible();
  await expect(words(page, /^BPC-157$/)).toBeHidden();
});
