import { readdirSync } from 'node:fs';

/** Converts a path under app/, such as `trips/[tripId]/index.tsx`, to a pattern for the route's URLs. */
function getUrlPattern(routeFile: string): RegExp {
  const segments = routeFile
    .replace(/\.tsx$/, '')
    .split(/[/\\]/)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => (segment.startsWith('[') ? '[^/]+' : segment.replace('+', '')));
  return new RegExp(`^/${segments.join('/')}(\\?|$)`);
}

/** Lists the routes under app/ that none of `urls` opens. */
export function listUnvisitedRouteFiles(urls: string[]): string[] {
  return readdirSync('app', { recursive: true })
    .filter((path) => /(?<!_layout)\.tsx$/.test(path))
    .filter((routeFile) => !urls.some((url) => getUrlPattern(routeFile).test(url)));
}
