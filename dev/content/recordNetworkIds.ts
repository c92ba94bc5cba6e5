import { readFileSync, writeFileSync } from 'node:fs';

import { listNetworkIds } from './networkIds';

const FIXTURE_PATH = 'test/fixtures/network-ids.json';

// The fixture is append-only: an id that the content no longer has stays in it, and fails its test.
const fixture: Record<string, string[]> = JSON.parse(readFileSync(FIXTURE_PATH, 'utf8'));
for (const [kind, ids] of Object.entries(listNetworkIds())) {
  fixture[kind] = [...new Set([...(fixture[kind] ?? []), ...ids])].sort();
}
writeFileSync(FIXTURE_PATH, `${JSON.stringify(fixture, null, 2)}\n`);
