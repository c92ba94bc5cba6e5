import * as v from 'valibot';

import { getRequired } from '@/utils/collections';

import { answerHelp } from './help';
import { answerImport } from './import';
import { answerSegments } from './segments';
import { answerStations } from './stations';
import { answerTrip } from './trip';

/** Each handler validates its own fields, and throws on a bad question. */
const HANDLERS = new Map<string, (question: unknown) => object>([
  ['stations', answerStations],
  ['segments', answerSegments],
  ['trip', answerTrip],
  ['help', answerHelp],
  ['import', answerImport],
]);

const questionSchema = v.object({ ask: v.picklist([...HANDLERS.keys()]) });

/** Answers one line of JSON. A bad question gets `{ error }`. */
export function answerQuestion(line: string): object {
  try {
    const question: unknown = JSON.parse(line);
    return getRequired(HANDLERS, v.parse(questionSchema, question).ask)(question);
  } catch (error) {
    return { error: v.isValiError(error) ? v.summarize(error.issues) : String(error) };
  }
}
