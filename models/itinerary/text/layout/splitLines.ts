import type { Lexer } from '../lexer/types';
import { cleanText, hasLetterOrDigit } from './cleanText';
import { expandCompactDates } from './compactDates';
import { getMessageHeader } from './messageHeader';
import { parseTable } from './tables';
import type { Line } from './types';

const HEADING = /^#{1,6} |^\*\*[^*]+\*\*[^\p{L}\p{N}]*$|^【[^】]+】$|[:：]$/u;

/** Splits `text` into its lines and table rows, leaving out blank lines, rules and table headers. */
export function splitLines(text: string, splitLexemes: Lexer): Line[] {
  const sourceLines = expandCompactDates(cleanText(text)).split('\n');
  const messageHeader = getMessageHeader(sourceLines);
  const lines: Line[] = [];
  let startsParagraph = true;
  let index = 0;
  while (index < sourceLines.length) {
    const table = parseTable(sourceLines, index, splitLexemes);
    if (table) {
      table.rows.forEach((cells, rowIndex) =>
        lines.push({ cells, startsParagraph: rowIndex === 0, isHeading: false, kind: 'row' }),
      );
      startsParagraph = true;
      index = table.endIndex;
      continue;
    }
    const sourceLine = sourceLines[index++]!.trim();
    const lineText = sourceLine.replace(messageHeader, '').trim();
    const hasContent = hasLetterOrDigit(lineText);
    if (hasContent) {
      lines.push({
        cells: [{ text: lineText, column: 'plan' }],
        startsParagraph,
        isHeading: HEADING.test(lineText),
        kind: lineText === sourceLine ? 'text' : 'message',
      });
    }
    startsParagraph = !hasContent;
  }
  return lines;
}
