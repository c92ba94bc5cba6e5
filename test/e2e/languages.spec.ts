import { readdirSync, readFileSync } from 'node:fs';

import { generateMessageId } from '@lingui/message-utils/generateMessageId';

import { countGzippedBytes, listStartUpScripts } from '@/dev/web/startUpScripts';
import { sumBy } from '@/utils/collections';

import { expect, test } from './support/fixtures';
import { installAppAndGoOffline } from './support/offline';
import { getVisibleText } from './support/tripScreens';

const HANGUL = /[가-힣]/;
const SCRIPT_DIRECTORY = '/_expo/static/js/web';

/** Returns the path of the chunk that holds a language's `launch` catalogue. Metro escapes what is not ASCII. */
function findLaunchChunk(locale: string): string {
  const translations = JSON.parse(readFileSync(`assets/locales/${locale}/compiled/launch.json`, 'utf8'));
  const escapedText = translations[generateMessageId('No trips yet')].replace(
    /[^ -~]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16)}`,
  );
  return readdirSync(`dist${SCRIPT_DIRECTORY}`)
    .filter((file) => file.startsWith('launch-'))
    .map((file) => `${SCRIPT_DIRECTORY}/${file}`)
    .find((path) => readFileSync(`dist${path}`, 'utf8').includes(escapedText));
}

/** Shows `text` in the focused field as an input method does before it is committed. */
async function composeText(page, text: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
}

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('no English shows while the language is loading', async ({ page }) => {
    let resumeRequest;
    await page.route(`**${findLaunchChunk('ko')}`, (route) => (resumeRequest = () => route.continue()));
    await page.goto('/', { waitUntil: 'domcontentloaded' });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect.poll(() => resumeRequest).toBeDefined();
    await expect(page.locator('#root')).toHaveText('');
    await resumeRequest();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(HANGUL);
  });

  test('the first screen needs only its own language, and at most 600 KB gzipped', async ({ page }) => {
    const dateChunk = readdirSync(`dist${SCRIPT_DIRECTORY}`).find((file) => file.startsWith('ko-'));
    const paths = [
      ...listStartUpScripts().map(({ path }) => path),
      findLaunchChunk('ko'),
      `${SCRIPT_DIRECTORY}/${dateChunk}`,
    ];
    await page.route(
      (url) => url.pathname.endsWith('.js') && !paths.includes(url.pathname),
      () => {},
    );
    await page.goto('/', { waitUntil: 'domcontentloaded' });
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(HANGUL);
    expect(sumBy(paths, countGzippedBytes)).toBeLessThanOrEqual(600_000);
  });

  test('the app opens in English if its language cannot be loaded', async ({ page, browserErrors }) => {
    await page.route(`**${findLaunchChunk('ko')}`, (route) => route.abort());
    await page.goto('/');
    await expect(page.getByText('No trips yet')).toBeVisible();
    expect(browserErrors.splice(0)).toEqual([expect.stringContaining('ERR_FAILED')]);
  });

  test('station search follows a syllable that is still being composed', async ({ page }) => {
    await page.goto('/checker?from=kyoto&to=nara');
    await page.getByRole('button', { name: /: 나라$/ }).tap();
    await page.getByRole('searchbox').focus();
    for (const text of ['ㅅ', '사', '삿']) await composeText(page, text);
    await expect(page.getByRole('searchbox')).toHaveValue('삿');
    await expect(getVisibleText(page, '札幌 Sapporo').first()).toBeVisible();
  });
});

test.describe('on a Taiwanese device', () => {
  test.use({ locale: 'zh-TW' });

  test('kit search keeps its results while the next character is being composed', async ({ page }) => {
    await page.goto('/kit');
    await page.getByRole('searchbox').fill('廁所');
    await expect(getVisibleText(page, 'トイレはどこですか')).toBeVisible();
    for (const text of ['ㄗ', 'ㄗㄞ', 'ㄗㄞˋ']) await composeText(page, text);
    await expect(page.getByRole('searchbox')).toHaveValue('廁所ㄗㄞˋ');
    await expect(getVisibleText(page, 'トイレはどこですか')).toBeVisible();
  });
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a language that was never used can be chosen, and lasts after a reload', async ({ page }) => {
    await installAppAndGoOffline(page);
    await page.goto('/settings');
    await page.getByRole('button', { name: /^English/ }).tap();
    await page.getByRole('radio', { name: '简体中文' }).tap();
    await expect(page.getByRole('heading', { name: '设置', level: 1 })).toBeVisible();
    await page.goto('/checker?from=shibuya&to=kyoto');
    await expect(getVisibleText(page, '涩谷').first()).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
  });
});
