const MAX_SUGGESTION_COUNT = 4;

/** Ignores letter case, accents, and the curly quotes that phones type. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'‘’"“”]/g, '')
    .toLowerCase();
}

/** The distinct values of `oldestFirst`, most recent first. */
export function listRecentValues(
  oldestFirst: readonly (string | null)[],
): string[] {
  return [...new Set([...oldestFirst].reverse())].filter(
    (value) => value !== null,
  );
}

/** The recent values that could complete `typedText`. */
export function getSuggestions(
  recentValues: readonly string[],
  typedText: string,
): string[] {
  if (recentValues.includes(typedText)) {
    return [];
  }
  const query = foldText(typedText.trim());
  return recentValues
    .filter((value) => foldText(value).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
