import { type Analyzer, splitList } from './analyzer';

/** Starts a pattern that matches only if the query has no other term. */
const WHOLE_QUERY_PREFIX = '=';

const joinConcepts = (concepts: readonly string[]) => ` ${concepts.join(' ')} `;

/** Returns a predicate on a query: its typed concepts, followed by each sequence of concepts that they imply. */
export function compilePatterns(patternList: string, { splitTokens, listConcepts, listTerms }: Analyzer) {
  const parseText = (text: string) => listConcepts(splitTokens(text));
  const joinTerms = (concepts: string[]) => listTerms([concepts]).join(' ');
  const patterns = splitList(patternList);
  const wholeQueries = patterns
    .filter((pattern) => pattern.startsWith(WHOLE_QUERY_PREFIX))
    .map((pattern) => joinTerms(parseText(pattern)));
  const alternatives = patterns
    .filter((pattern) => !pattern.startsWith(WHOLE_QUERY_PREFIX))
    .map((pattern) => pattern.split('+').map((expression) => joinConcepts(parseText(expression))));

  return (sequences: readonly string[][]): boolean => {
    const text = sequences.map(joinConcepts).join('|');
    return (
      alternatives.some((expressions) => expressions.every((expression) => text.includes(expression))) ||
      wholeQueries.includes(joinTerms(sequences[0]!))
    );
  };
}
