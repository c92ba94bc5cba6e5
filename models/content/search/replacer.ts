/** Returns a function that replaces each key of `replacements` in a text, longest first. Keys must be letters only. */
export function createReplacer(replacements: Readonly<Record<string, string>>): (text: string) => string {
  const keys = Object.keys(replacements).sort((first, second) => second.length - first.length);
  const pattern = new RegExp(keys.join('|'), 'g');
  return (text) => text.replace(pattern, (key) => replacements[key] ?? key);
}
