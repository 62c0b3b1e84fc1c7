/** Only Latin accents: Devanagari vowel signs are also combining marks, but they spell the word. */
const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Removes case and accents. Phone keyboards type curly apostrophes, so those become straight. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(LATIN_ACCENT_PATTERN, '')
    .replace(/\u2019/g, "'")
    .toLowerCase();
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter(term => term !== '');
}

export function containsAllTerms(
  normalizedText: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => normalizedText.includes(term));
}
