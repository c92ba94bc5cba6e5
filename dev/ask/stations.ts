import * as v from 'valibot';

import { searchStations } from '@/models/content';

const questionSchema = v.object({ query: v.string() });

export function answerStations(question: unknown) {
  const matches = searchStations(v.parse(questionSchema, question).query);
  return { stations: matches.map(({ station }) => ({ id: station.id, nameEn: station.nameEn })) };
}
