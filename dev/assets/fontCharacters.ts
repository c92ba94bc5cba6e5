import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const TEXT_DIRECTORIES = ['assets/content', 'app', 'components', 'constants', 'hooks', 'models', 'utils'];

// Chinese and Korean names are drawn in the system's fonts, and search and parser tables are never displayed.
const EXCLUDED_PATH = /^(searchVariants|translatedNames|itinerary[/\\]text|typedTime)/;
const EXCLUDED_CHARACTER = /[\p{C}\p{Script=Hangul}]/u;

/** Lists the distinct printable characters of the bundled content and the app's source, in code point order. */
export function listBundledCharacters(): string[] {
  const text = TEXT_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(json|tsx?)$/.test(name) && !EXCLUDED_PATH.test(name))
      .map((name) => readFileSync(join(directory, name), 'utf8')),
  ).join('');
  return [...new Set(text)].filter((character) => !EXCLUDED_CHARACTER.test(character)).sort();
}
