import { places, prefecturesById } from '@/models/content/loader/places';
import { hanForms } from '@/models/content/loader/search';
import { getNetwork } from '@/models/content/network';
import type { PlaceName } from '@/models/content/schemas/places';
import { listKoreanNames, listTranslatedNames, translateJapaneseWords } from '@/models/content/search/foreignNames';
import { groupBy } from '@/utils/collections';
import type { BilingualName } from '@/utils/i18n';
import { getLanguage } from '@/utils/languages';
import { createLazyGetter } from '@/utils/lazy';

const getNamesByJapaneseName = createLazyGetter(() => {
  const names: PlaceName[] = [...places, ...prefecturesById.values(), ...getNetwork().stations.values()];
  return groupBy(names, ({ nameJa }) => nameJa);
});

function deriveChineseName({ nameJa }: PlaceName, locale: string): string {
  return [...translateJapaneseWords(nameJa)].map((character) => hanForms[locale]?.[character] ?? character).join('');
}

/** Returns undefined if `name` is no station, place or prefecture, or if `locale` has neither a rule nor an entry for it. */
export function translatePlaceName(name: BilingualName, locale: string): string | undefined {
  const placeName = getNamesByJapaneseName()
    .get(name.nameJa)
    ?.find(({ nameEn }) => nameEn === name.nameEn);
  if (!placeName) return undefined;

  const { script } = getLanguage(locale);
  if (script === 'hangul') return listKoreanNames(placeName)[0];
  const [listedName] = listTranslatedNames(placeName, locale);
  return listedName ?? (script === 'han' ? deriveChineseName(placeName, locale) : undefined);
}
