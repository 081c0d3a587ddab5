/** Part of a sentence, in spans of plain and emphasized text. */
export type Phrase = {text: string; isEmphasized: boolean}[];

/** A template tag. An interpolated string is emphasized; an interpolated phrase keeps its own emphasis. */
export function createPhrase(
  literals: TemplateStringsArray,
  ...values: (string | Phrase)[]
): Phrase {
  return literals.flatMap((text, index) => {
    const value = values[index] ?? [];
    return [
      {text, isEmphasized: false},
      ...(typeof value === 'string'
        ? [{text: value, isEmphasized: true}]
        : value),
    ].filter(span => span.text !== '');
  });
}

export function joinPhrase(phrase: Phrase): string {
  return phrase.map(span => span.text).join('');
}
