// Draws every PNG in assets/ and public/icons/ from assets/mark.svg. Run `npm run icons` after changing the mark.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { chromiumLaunchOptions } = require('./support/chromium');
const { ROOT } = require('./support/paths');

const ASSETS = path.join(ROOT, 'assets');
const WEB_ICONS = path.join(ROOT, 'public/icons');
const BLUE = '#2563EB';

// Android crops an adaptive icon to its middle 61%, and tints a notification icon by its alpha.
const ICONS = [
  { name: 'icon', size: 1024, markPercent: 64, background: BLUE },
  { name: 'adaptive-icon', size: 1024, markPercent: 46 },
  { name: 'splash', size: 512, markPercent: 62, background: BLUE, cornerPercent: 50 },
  { name: 'favicon', size: 96, markPercent: 78, background: BLUE, cornerPercent: 22 },
  { name: 'notification-icon', size: 96, markPercent: 92 },
  { name: 'icon-192', size: 192, markPercent: 60, background: BLUE, folder: WEB_ICONS },
  { name: 'icon-512', size: 512, markPercent: 60, background: BLUE, folder: WEB_ICONS },
];

const mark = fs.readFileSync(path.join(ASSETS, 'mark.svg'), 'utf8');

const iconPage = ({ markPercent, background = 'none', cornerPercent = 0 }) => `
  <style>
    div { position: fixed; inset: 0; display: grid; place-items: center; }
    div { background: ${background}; border-radius: ${cornerPercent}%; }
    svg { width: ${markPercent}%; }
  </style>
  <div>${mark}</div>`;

async function renderIcons() {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(iconPage(icon));
    const file = path.join(icon.folder ?? ASSETS, `${icon.name}.png`);
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
