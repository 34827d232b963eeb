import { expect, onboard, test } from './support';
import { type } from './support/calculators';

test.use({ viewport: { width: 320, height: 640 } });

/** Doubles every text but the icons, as a browser's text-only zoom does, and lists what is cut off. */
function cutOffInDoubledText() {
  const texts = [...document.querySelectorAll('main [dir=auto], main input')]
    .map((node) => ({ node, style: getComputedStyle(node) }))
    .filter(({ style }) => style.visibility === 'visible' && !/ionicons/i.test(style.fontFamily))
    .map(({ node, style }) => ({ node, sizes: [style.fontSize, style.lineHeight] }));
  for (const { node, sizes } of texts) {
    [node.style.fontSize, node.style.lineHeight] = sizes.map((size) => `calc(2 * ${size})`);
  }
  const isCutOff = (node) =>
    node.value
      ? node.scrollWidth > node.clientWidth
      : node.getBoundingClientRect().right > innerWidth || node.scrollWidth > node.clientWidth + 1;
  const cutOff = texts.map(({ node }) => node).filter(isCutOff);
  return { count: texts.length, cutOff: cutOff.map((node) => node.value ?? node.textContent) };
}

const FORMS = {
  '/today': {},
  '/log': { Dose: '1250' },
  '/calculators/reconstitution': { 'Vial amount': '10', Diluent: '3', Dose: '250' },
  '/calculators/draw': { Dose: '1250', Concentration: '2500' },
  '/edit-vial': { 'Vial amount': '12.5' },
};

for (const [path, texts] of Object.entries(FORMS)) {
  test(`text at twice its size hides no digit or word at ${path}`, async ({ page }) => {
    await onboard(page, path);
    await type(page, texts);
    const { count, cutOff } = await page.evaluate(cutOffInDoubledText);
    expect(count).toBeGreaterThan(10);
    expect(cutOff).toEqual([]);
  });
}
