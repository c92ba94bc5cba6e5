import { sumBy } from '@/utils/collections';

export const FITTED_LINE_HEIGHT_RATIO = 1.35;

const MIN_FONT_SIZE = 22;
const MAX_FONT_SIZE = 120;

/** Japanese line breaking never starts a line with one of these, and moves the previous character down with it. */
const NON_STARTING_CHARACTERS = '、。！？）」・：ーっゃゅょァィゥェォッャュョ々';

/** A run that stays on one line: a Latin word or any one character, with the non-starting characters after it. */
const UNBREAKABLE_RUN = new RegExp(`[（「]?(?:[\\w-]+|.)[${NON_STARTING_CHARACTERS}]*`, 'g');

/** Treats every character as one em wide, which is exact for Japanese and an upper bound for Latin. */
function countLines(paragraph: string, columnCount: number): number {
  let lineCount = 1;
  let usedColumnCount = 0;
  for (const [run] of paragraph.matchAll(UNBREAKABLE_RUN)) {
    if (run.length > columnCount) return Infinity;
    if (usedColumnCount + run.length > columnCount) {
      lineCount += 1;
      usedColumnCount = 0;
    }
    usedColumnCount += run.length;
  }
  return lineCount;
}

/** Returns the largest font size at which Japanese `text` fits in the box, or the smallest legible size. */
export function fitFontSize(text: string, { width, height }: { width: number; height: number }): number {
  const paragraphs = text.split('\n');
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize -= 1) {
    const lineCount = sumBy(paragraphs, (paragraph) => countLines(paragraph, Math.floor(width / fontSize)));
    if (lineCount * fontSize * FITTED_LINE_HEIGHT_RATIO <= height) return fontSize;
  }
  return MIN_FONT_SIZE;
}
