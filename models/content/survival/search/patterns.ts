import { type Analyzer, splitList } from './analyzer';

/** Starts a pattern that matches only if the query has no other term. */
const WHOLE_QUERY_PREFIX = '=';

/** Starts an expression that the query must not contain. */
const NEGATION_PREFIX = '!';

/** Starts an expression that matches the end of a word. */
const WILDCARD_PREFIX = '*';

const joinConcepts = (concepts: readonly string[]) => ` ${concepts.join(' ')} `;

/** Returns a predicate on a query: its typed concepts, followed by each sequence of concepts that they imply. */
export function compilePatterns(patternList: string, { splitTokens, listConcepts, listTerms }: Analyzer) {
  const parseText = (text: string) => listConcepts(splitTokens(text));
  const joinTerms = (concepts: string[]) => listTerms([concepts]).join(' ');

  function compileExpression(expression: string): (queryText: string) => boolean {
    const wholeWords = joinConcepts(parseText(expression));
    const substring = expression.startsWith(WILDCARD_PREFIX) ? wholeWords.trimStart() : wholeWords;
    const isRequired = !expression.startsWith(NEGATION_PREFIX);
    return (queryText) => queryText.includes(substring) === isRequired;
  }

  const patterns = splitList(patternList);
  const wholeQueries = patterns
    .filter((pattern) => pattern.startsWith(WHOLE_QUERY_PREFIX))
    .map((pattern) => joinTerms(parseText(pattern)));
  const alternatives = patterns
    .filter((pattern) => !pattern.startsWith(WHOLE_QUERY_PREFIX))
    .map((pattern) => pattern.split('+').map((expression) => compileExpression(expression.trim())));

  return (sequences: readonly string[][]): boolean => {
    const text = sequences.map(joinConcepts).join('|');
    return (
      alternatives.some((expressions) => expressions.every((matchesText) => matchesText(text))) ||
      wholeQueries.includes(joinTerms(sequences[0]!))
    );
  };
}
