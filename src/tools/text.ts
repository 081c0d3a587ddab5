import {splitGraphemes} from 'unicode-segmenter/grapheme';

/** Returns the first `maxCount` visible characters (grapheme clusters) of `text`. */
export function splitCharacters(text: string, maxCount: number): string[] {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxCount) {
      break;
    }
    characters.push(character);
  }
  return characters;
}

/** Shortens `text` to `maxLength` visible characters, of which the last is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = splitCharacters(text, maxLength + 1);
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
}
