import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const TEXT_DIRECTORIES = ['assets/content', 'app', 'components', 'constants', 'hooks', 'models', 'utils'];

// Holds Chinese and Korean spellings that are matched against queries and never displayed.
const UNDISPLAYED_DIRECTORY = 'searchVariants';

/** Lists the distinct printable characters of the bundled content and the app's source, in code point order. */
export function listBundledCharacters(): string[] {
  const text = TEXT_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(json|tsx?)$/.test(name) && !name.startsWith(UNDISPLAYED_DIRECTORY))
      .map((name) => readFileSync(join(directory, name), 'utf8')),
  ).join('');
  return [...new Set(text)].filter((character) => !/\p{C}/u.test(character)).sort();
}
