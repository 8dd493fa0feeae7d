/** Letters that worn print and the model confuse. */
const LOOKALIKES: Record<string, string> = {
  I: 'IL1',
  L: 'LI1',
  O: 'O0Q',
  S: 'S5',
  B: 'B8',
  G: 'G9',
  T: 'TI1',
};

/** Capitals and digits alone. The model drops and adds spaces, so no rule may count on them. */
export function squash(text: string): string {
  return text.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/**
 * A pattern for squashed text, in which each capital also matches its lookalikes. Write it as a template, with any
 * spaces and line breaks that help a reader, and with no capitals in character classes.
 */
export function words(parts: TemplateStringsArray, ...inner: RegExp[]): RegExp {
  const loosened = parts.raw.map((part) =>
    part.replace(/\s/g, '').replace(/[A-Z]/g, (letter) => (LOOKALIKES[letter] ? `[${LOOKALIKES[letter]}]` : letter)),
  );
  return new RegExp(String.raw({ raw: loosened }, ...inner.map(({ source }) => `(?:${source})`)));
}

export function countLetters(text: string): number {
  return text.replace(/[^a-z]/gi, '').length;
}

/** Puts back the digits that were read as letters, in text that can only be a number. */
export function asDigits(text: string): string {
  return text.replace(/[OoCQD]/g, '0').replace(/[Il|]/g, '1');
}
