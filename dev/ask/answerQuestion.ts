import { z } from 'zod';

import { getRequired } from '@/utils/collections';

import { answerSegments } from './segments';

/** Each handler validates its own fields, and throws on a bad question. */
const HANDLERS = new Map<string, (question: unknown) => object>([['segments', answerSegments]]);

const questionSchema = z.object({ ask: z.enum([...HANDLERS.keys()]) });

/** Answers one line of JSON. A bad question gets `{ error }`. */
export function answerQuestion(line: string): object {
  try {
    const question: unknown = JSON.parse(line);
    return getRequired(HANDLERS, questionSchema.parse(question).ask)(question);
  } catch (error) {
    return { error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) };
  }
}
