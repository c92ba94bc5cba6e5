import { readdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { expect, test } from './support/fixtures';
import { listOverflowingElements } from './support/overflow';
import { listUnreachableControls } from './support/reachability';
import { reachScreenState } from './support/reachScreenState';

/** Converts a path under app/, such as `trips/[tripId]/index.tsx`, to a pattern for the route's URLs. */
function getUrlPattern(routeFile: string): RegExp {
  const segments = routeFile
    .replace(/\.tsx$/, '')
    .split(/[/\\]/)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => (segment.startsWith('[') ? '[^/]+' : segment.replace('+', '')));
  return new RegExp(`^/${segments.join('/')}(\\?|$)`);
}

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

test('SCREEN_STATES visits every route under app/', () => {
  const routeFiles = readdirSync('app', { recursive: true }).filter((path) => /(?<!_layout)\.tsx$/.test(path));
  const unvisitedFiles = routeFiles.filter((file) => !SCREEN_STATES.some(({ url }) => getUrlPattern(file).test(url)));
  expect(routeFiles).toContain('quick.tsx');
  expect(unvisitedFiles).toEqual([]);
});

// The `browserErrors` fixture also fails each test on a console error or a request to another origin.
for (const state of SCREEN_STATES) {
  test(`${state.name}: within reach, and accessible in light, in dark and with 200% text`, async ({
    page,
    seedSavedData,
  }) => {
    await reachScreenState(state, { page, seedSavedData });
    expect.soft(await listAxeViolations(page), 'light theme').toEqual([]);
    await expect.poll(() => listUnreachableControls(page)).toEqual([]);

    // The change of theme renders every component again, so each reads the new text size.
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => listOverflowingElements(page)).toEqual([]);

    // axe accepts less contrast in large text, so the dark theme is checked at the default size.
    await page.addStyleTag({ content: 'html { font-size: 100% }' });
    expect.soft(await listAxeViolations(page), 'dark theme').toEqual([]);
  });
}
