import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { runServerCommand } from '../../../dev/stack/serverCommands';
import { CARDS, test } from '../support';
import { openScene } from './openScene';
import { renderHtml, toDataUrl } from './renderHtml';
import { openOffer } from './scenes/buyer/browse';
import { openPaymentSheet } from './scenes/buyer/checkout';
import { linkToReadyOrder } from './scenes/buyer/orders';
import { fillText } from './steps';
import { BASE_VARIANTS, captureVariant } from './variants';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screenshots.png');
const FONT_PATH = path.join(
  ROOT_DIRECTORY,
  'src/assets/fonts/NunitoSans-Bold.ttf',
);

// Chromium encodes PNG files for speed, not size.
const COMPRESS_SCRIPT = `
import sys
from PIL import Image
Image.open(sys.argv[1]).convert("RGB").save(sys.argv[1], optimize=True)
`;

const enterCard = [
  fillText('Card number', CARDS.success),
  fillText('Expiry', `08/${(new Date().getFullYear() + 2) % 100}`),
  fillText('Security code', '123'),
  ({ page }) => page.getByLabel('Security code').blur(),
];

const SCENES = [
  { role: 'buyer' },
  { role: 'buyer', steps: [openOffer], statusBarColor: '#18241B' },
  { role: 'buyer', steps: [openPaymentSheet, enterCard] },
  { role: 'buyer', setUp: linkToReadyOrder },
  { role: 'operator' },
];

const STYLE = `
  @font-face { font-family: StatusBar;
    src: url(data:font/ttf;base64,${fs.readFileSync(FONT_PATH, 'base64')}); }
  main { display: flex; gap: 28px; width: fit-content; padding: 36px;
    background: #E6E4DA; }
  figure { position: relative; margin: 0; overflow: hidden; border-radius: 44px; }
  img { display: block; width: 390px; }
  svg { position: absolute; inset: 0; font: 16px StatusBar; }`;

const renderPhone = ({ image, time, statusBarColor = 'white' }) => `
  <figure>
    <img src="${toDataUrl(image)}">
    <svg viewBox="0 0 390 844" fill="${statusBarColor}">
      <text x="34" y="32">${time}</text>
      <path d="M308 27h3v5h-3zM313 25h3v7h-3zM318 22.5h3v9.5h-3zM323 20h3v12h-3z"/>
      <rect x="334" y="20" width="22" height="12" rx="3.5"/>
      <rect x="357" y="24" width="2" height="4" rx="1"/>
    </svg>
  </figure>`;

test('README strip', async ({ api, browser, openApp, origin, stack }) => {
  const phones = [];
  for (const scene of SCENES) {
    const context = await openScene({ api, openApp, origin, stack }, scene);
    const time = await context.page.evaluate(
      () =>
        new Date()
          .toLocaleTimeString([], { timeStyle: 'short' })
          .split(/\s/)[0],
    );
    const image = await captureVariant(context, BASE_VARIANTS[0]);
    phones.push(renderPhone({ ...scene, image, time }));
  }
  await renderHtml(
    browser,
    `<style>${STYLE}</style><main>${phones.join('')}</main>`,
    { path: OUTPUT_PATH, viewport: { width: 2200, height: 1000 } },
  );
  await runServerCommand(['python', '-c', COMPRESS_SCRIPT, OUTPUT_PATH]);
});
