import { TOKEN_TYPES } from '../../src/platform/placeLookup/gazetteerQueries';
import { splitSearchWords } from '../../src/platform/placeLookup/searchWords';
import type { GazetteerEntry } from './GazetteerEntry';

/** Other ways in which people type the same name. */
const RESPELLINGS: [RegExp, string][] = [
  [/\b(Saint|Sankt)(?=[ -])/, 'St'],
  [/\bSt(?=[ .-])/, 'Saint'],
  [/\bFort /, 'Ft '],
  [/\bMount /, 'Mt '],
  [/['’](?=\p{Lu})/gu, ' '],
];

/** Maps each token of the entry to its type. */
export function buildTokens({
  name,
  asciiName = name,
  aliases,
  cityName = '',
}: GazetteerEntry): Map<string, number> {
  const respellings = RESPELLINGS.map(([pattern, replacement]) =>
    name.replace(pattern, replacement),
  );
  const spellings = [name, asciiName, ...respellings].map(splitSearchWords);
  const laterWords = spellings.flatMap(words => words.slice(1));

  // A token that has several types keeps the last, which ranks highest.
  const tokens = new Map<string, number>([
    ...[...laterWords, ...splitSearchWords(cityName)].map(
      word => [word, TOKEN_TYPES.word] as const,
    ),
    ...aliases.map(alias => [splitSearchWords(alias).join(' '), TOKEN_TYPES.alias] as const),
    ...spellings.map(words => [words.join(' '), TOKEN_TYPES.name] as const),
  ]);
  tokens.delete('');
  return tokens;
}
