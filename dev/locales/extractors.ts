import { relative } from 'node:path';

import type { ExtractedMessage, ExtractorType } from '@lingui/conf';

import { getNameId } from '@/utils/nameId';

import { type ContentString, listContentStrings } from './contentStrings';

/** Returns null for a string that is not translated. The comment is for the translator. */
function createMessage({ text, path, parent, isContentText }: ContentString): ExtractedMessage | null {
  if (isContentText) {
    const field = path.filter((key) => !/^\d+$/.test(key)).join('.');
    return { id: text, comment: parent.ja ? `The meaning of ${parent.ja}` : field };
  }
  // A name with a reading is a station's or a place's, which models/content/names derives by rule.
  if (path.at(-1) !== 'nameEn' || parent.reading) return null;
  return { id: getNameId({ nameEn: text, nameJa: String(parent.nameJa) }), comment: 'One name, in English / Japanese' };
}

/** Extracts each content text, and the name of each line, train and operator. */
export const contentExtractor: ExtractorType = {
  match: (path) => /assets\/content\/.+\.json$/.test(path),
  async extract(path, _source, addMessage) {
    const strings = await listContentStrings(relative('assets/content', path));
    const messages = strings.flatMap((string) => createMessage(string) ?? []);
    // The index stands in for a line number, so that the catalogue keeps the file's order.
    messages.forEach((message, index) => addMessage({ ...message, origin: [path, index + 1] }));
  },
};

/** Extracts the texts of iOS's permission prompts. */
export const permissionExtractor: ExtractorType = {
  match: (path) => path.endsWith('app.json'),
  extract(path, source, addMessage) {
    for (const [key, text] of Object.entries<string>(JSON.parse(source).expo.ios.infoPlist)) {
      if (key.endsWith('UsageDescription')) addMessage({ id: text, comment: key, origin: [path, 1] });
    }
  },
};
