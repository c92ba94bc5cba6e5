import placeFiles from '@/assets/content/places';
import prefectureFile from '@/assets/content/prefectures.json';
import stationHintFile from '@/assets/content/stationHints.json';
import type { Place, PlaceName } from '@/models/content/schemas/places';
import { indexById } from '@/utils/collections';
import type { ContentText } from '@/utils/i18n';

export const places: readonly Place[] = (placeFiles as Place[][]).flat();

export const prefecturesById: ReadonlyMap<string, PlaceName> = indexById(prefectureFile);

/** Warnings about stations that are easily mistaken, by station id. */
export const stationHints: Partial<Record<string, ContentText>> = stationHintFile;
