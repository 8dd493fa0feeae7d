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

const LONGEST_TAIL = 2;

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

/** Where each word of the text ends, once it is squashed. */
export function wordEndsOf(text: string): number[] {
  let end = 0;
  return (text.match(/[a-z\d]+/gi) ?? []).map(({ length }) => {
    end += length;
    return end;
  });
}

/** A test of the text against patterns from `words`. A word's last letters begin nothing: ORGANIC PNUT has no CPN. */
export function saying(text: string): (pattern: RegExp) => boolean {
  const squashed = squash(text);
  const isSaid = ({ 0: found, index }: RegExpExecArray): boolean => {
    const tail = ([0, ...wordEndsOf(text)].find((end) => end >= index) ?? 0) - index;
    return tail === 0 || tail > LONGEST_TAIL || tail >= found.length;
  };
  return (pattern) => {
    const first = pattern.exec(squashed);
    return first !== null && (isSaid(first) || [...squashed.matchAll(new RegExp(pattern, 'g'))].some(isSaid));
  };
}

export function countLetters(text: string): number {
  return text.replace(/[^a-z]/gi, '').length;
}

/** Puts back the digits that were read as letters, in text that can only be a number. */
export function asDigits(text: string): string {
  return text.replace(/[OoCQD]/g, '0').replace(/[Il|]/g, '1');
}
