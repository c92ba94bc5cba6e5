import gatesFile from '@/assets/content/gates.json';
import type { GatesRecord } from '@/models/content/schemas/gates';

export const gatesRecord: GatesRecord = gatesFile;
