import { chromium } from '@playwright/test';

import { lightTheme } from '@/constants/theme';
import { getChromiumLaunchOptions } from '@/dev/chromium';

const { ink, surface } = lightTheme;
const VERMILION = '#DD4A28';

const TICKET_PATH =
  'M-330-220h660a40 40 0 0 1 40 40v120a60 60 0 0 0 0 120v120a40 40 0 0 1-40 40h-660a40 40 0 0 1-40-40v-120a60 60 0 0 0 0-120v-120a40 40 0 0 1 40-40z';

/** Draws a yen sign in a station roundel on a line. */
function drawEmblem(lineColor: string, fillColor: string, signColor: string): string {
  return `
    <path d="M-250 0h500" stroke="${lineColor}" stroke-width="44" stroke-linecap="round"/>
    <circle r="142" fill="${fillColor}" stroke="${lineColor}" stroke-width="40"/>
    <path d="M-56-72 0 4 56-72M0 4v78M-48 8h96M-48 46h96" fill="none" stroke="${signColor}" stroke-width="24"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

const COLOR_MARK = `<path d="${TICKET_PATH}" fill="${surface}"/>${drawEmblem(VERMILION, surface, ink)}`;
const MONOCHROME_MARK = `
  <mask id="emblem"><path d="${TICKET_PATH}" fill="white"/>${drawEmblem('black', 'white', 'black')}</mask>
  <path d="${TICKET_PATH}" mask="url(#emblem)"/>`;

const SQUARE_BACKGROUND = `<rect x="-512" y="-512" width="1024" height="1024" fill="${ink}"/>`;
const ROUND_BACKGROUND = `<circle r="512" fill="${ink}"/>`;

// Android and maskable icons are cropped to a circle, so their mark is scaled into its safe zone.
const ICONS = [
  { path: 'assets/images/icon.png', size: 1024, background: SQUARE_BACKGROUND, mark: COLOR_MARK, scale: 1.05 },
  { path: 'assets/images/adaptive-icon.png', size: 1024, background: '', mark: COLOR_MARK, scale: 0.72 },
  { path: 'assets/images/monochrome-icon.png', size: 1024, background: '', mark: MONOCHROME_MARK, scale: 0.72 },
  { path: 'assets/images/splash-icon.png', size: 1024, background: ROUND_BACKGROUND, mark: COLOR_MARK, scale: 0.95 },
  { path: 'assets/images/favicon.png', size: 96, background: ROUND_BACKGROUND, mark: COLOR_MARK, scale: 1.15 },
  { path: 'public/icon-192.png', size: 192, background: SQUARE_BACKGROUND, mark: COLOR_MARK, scale: 0.95 },
  { path: 'public/icon-512.png', size: 512, background: SQUARE_BACKGROUND, mark: COLOR_MARK, scale: 0.95 },
];

async function buildIcons() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { path, size, background, mark, scale } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0"><svg viewBox="-512 -512 1024 1024" style="display: block">
        ${background}<g transform="rotate(-10) scale(${scale})">${mark}</g>
      </svg></body>`);
    await page.screenshot({ path, omitBackground: background !== SQUARE_BACKGROUND });
  }
  await browser.close();
}

void buildIcons();
