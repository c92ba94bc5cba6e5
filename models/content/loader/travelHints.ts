import travelHintFile from '@/assets/content/travelHints.json';
import type { TravelHintRecord } from '@/models/content/schemas/travelHints';

export const travelHintRecords = travelHintFile as TravelHintRecord[];
