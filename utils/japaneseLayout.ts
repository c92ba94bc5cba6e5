import { estimateWidthEm } from './textWidth';

interface JapaneseLayout {
  fontSize: number;
  lineHeight: number;
  lines: string[];
}

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 120;
const LINE_HEIGHT_RATIO = 1.35;

const AFTER_PUNCTUATION = '(?<=[、。！・→ ])(?!」)';
const AFTER_PARTICLE =
  '(?<=を)(?!、)|(?<=[はがにでへとのもてらなる])(?=[一-龠ァ-ヴA-Z0-9「]|お願い|いつ|どこ|どちら|ありま)';
const BEFORE_AUXILIARY_VERB = '(?<=て)(?=しま|いただ|くださ)';

/** The positions at which a line break does not split a word. Platforms would break between any two characters. */
const WORD_BOUNDARY = new RegExp([AFTER_PUNCTUATION, AFTER_PARTICLE, BEFORE_AUXILIARY_VERB].join('|'));

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  for (const word of paragraph.split(WORD_BOUNDARY)) {
    const lastLine = lines.at(-1);
    if (lastLine && estimateWidthEm(lastLine + word) <= maxWidthEm) lines[lines.length - 1] = lastLine + word;
    else lines.push(word);
  }
  return lines;
}

function layOutText(text: string, fontSize: number, width: number): JapaneseLayout {
  const lines = text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, width / fontSize));
  return { fontSize, lineHeight: Math.floor(fontSize * LINE_HEIGHT_RATIO), lines };
}

/** Breaks `text` between words, at the largest font size that fits the box or else at the smallest legible size. */
export function fitJapaneseText(text: string, { width, height }: { width: number; height: number }): JapaneseLayout {
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize--) {
    const layout = layOutText(text, fontSize, width);
    const fitsWidth = layout.lines.every((line) => estimateWidthEm(line) * fontSize < width);
    if (fitsWidth && layout.lines.length * layout.lineHeight <= height) return layout;
  }
  return layOutText(text, MIN_FONT_SIZE, width);
}
