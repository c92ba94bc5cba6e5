import type { Vocabulary } from '@/models/content/schemas/survival';
import type { ContentText } from '@/utils/i18n';

import type { Guide, Phrase, Sign } from '../types';

export interface SearchLanguage {
  vocabulary: Vocabulary;
  /** Search terms that an entry's own text lacks, by document key. */
  keywords: Partial<Record<string, string>>;
  /** A query that matches a pattern ranks that document first. The most urgent document is the first key. */
  emergencies: Record<string, string>;
  /** Returns the text to index for one of the kit's English texts, without its slots. */
  translateText: (text: ContentText) => string;
  /** Rewrites lower-case text before it is split into tokens. */
  rewriteText?: (text: string) => string;
  /** Reduces the inflections of a word in Latin letters to one form. */
  stemWord?: (word: string) => string;
}

export type KitEntry =
  | { kind: 'numbers'; id: 'emergency-numbers' }
  | { kind: 'guide'; id: string; guide: Guide }
  | { kind: 'phrase'; id: string; phrase: Phrase };

export interface KitMatches {
  entries: KitEntry[];
  signs: Sign[];
}
