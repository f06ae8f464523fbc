// Renders the app's icons from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { expo } from '../app.json';
import { chromiumPath } from './chromium';

const assets = join(__dirname, '..', 'assets');
const indigo = expo.android.adaptiveIcon.backgroundColor;

/** `share` is the mark's part of the width. Android crops the launcher icon and the splash to a circle. */
const images = [
  { name: 'icon', size: 1024, share: 0.62, style: `background: ${indigo}` },
  { name: 'adaptive-icon', size: 1024, share: 0.44, style: '' },
  { name: 'splash', size: 1024, share: 0.64, style: '' },
  { name: 'favicon', size: 96, share: 0.72, style: `background: ${indigo}; border-radius: 22%` },
];

async function main(): Promise<void> {
  const mark = readFileSync(join(assets, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const { name, size, share, style } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; ${style} }
        svg { width: ${share * size}px }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: join(assets, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void main();
