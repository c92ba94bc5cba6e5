import { type BilingualName, type ContentText, getLocalName, i18n, translateContent } from './i18n';

const STATION_SLOTS = ['from', 'to', 'station'] as const;

/** In the order in which the traveller is asked for them. */
const SLOTS = ['train', ...STATION_SLOTS, 'time', 'car', 'seat', 'name', 'age', 'adults', 'children'] as const;

export type Slot = (typeof SLOTS)[number];

/** A string is shown as it is in both languages. */
export type SlotValue = BilingualName | string;
export type SlotValues = Partial<Record<Slot, SlotValue>>;

/** Text whose fields all hold the same slots, each written as `{name}`. */
export interface PhraseTemplate {
  en: ContentText;
  ja: string;
  romaji?: string;
  /** Replaces `ja` and `romaji` in a phrase that asks staff for the reader's language. */
  japaneseByLocale?: Partial<Record<string, { ja: string; romaji: string }>>;
}

const SLOT_PATTERN = /\{(\w+)\}/g;
const BLANK = { latin: '____', japanese: '〇〇' };

export function isStationSlot(slot: Slot): boolean {
  return STATION_SLOTS.some((stationSlot) => stationSlot === slot);
}

export function listSlots({ ja }: PhraseTemplate): Slot[] {
  return SLOTS.filter((slot) => ja.includes(`{${slot}}`));
}

export function removeSlots(text: string): string {
  return text.replace(SLOT_PATTERN, '');
}

export function listEmptySlots(template: PhraseTemplate, values: SlotValues): Slot[] {
  return listSlots(template).filter((slot) => formatSlotValue(values[slot]) === '');
}

/** Returns `value` as text. A name is given in the reader's language unless `getName` selects another. */
function formatSlotValue(value: SlotValue = '', getName = getLocalName): string {
  return typeof value === 'string' ? value.trim() : getName(value);
}

/** Writes `values` into the slots, and a visible blank into each empty one. The result's `en` is translated. */
export function fillSlots(template: PhraseTemplate, values: SlotValues = {}) {
  const { ja, romaji = '' } = template.japaneseByLocale?.[i18n.locale] ?? template;
  const localValues = listSlots(template).map((slot) => [slot, formatSlotValue(values[slot]) || BLANK.latin]);
  const fillText = (text: string, nameField: keyof BilingualName, blank: string) =>
    text.replace(SLOT_PATTERN, (_, slot: Slot) => formatSlotValue(values[slot], (name) => name[nameField]) || blank);
  return {
    en: translateContent(template.en, Object.fromEntries(localValues)),
    ja: fillText(ja, 'nameJa', BLANK.japanese),
    romaji: fillText(romaji, 'nameEn', BLANK.latin),
  };
}
