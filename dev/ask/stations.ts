import { z } from 'zod';

import { searchStations } from '@/models/content';

const questionSchema = z.object({ query: z.string() });

export function answerStations(question: unknown) {
  const matches = searchStations(questionSchema.parse(question).query);
  return { stations: matches.map(({ station }) => ({ id: station.id, nameEn: station.nameEn })) };
}
