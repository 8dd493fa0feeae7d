// Contacts, banking apps and PDFs put direction marks and other invisible characters around what is copied from them.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const INVISIBLE_RUN = /(\P{Default_Ignorable_Code_Point}?)(\p{Default_Ignorable_Code_Point}+)/gu;

const TAKES_NO_SHAPING = /^$|[\p{ASCII}\p{Script=Latin}\s]/u;
/** A variation selector and a joiner choose how the character before them is drawn, in Persian, Sinhala or an emoji. */
const SHAPING = /^(?:\p{Variation_Selector}|\u180e)?[\u200c\u200d]?/u;
const REGION_OF_FLAG = /^[\u{e0061}-\u{e007a}]{5}\u{e007f}/u;

// PostgreSQL refuses NUL, half a surrogate pair cannot be stored as UTF-8, and U+2800 is drawn as a blank.
const LINE_NOISE = /[\s\p{Cc}\p{Cs}\u2800]+/gu;
const PARAGRAPH_NOISE = /(?!\n)[\p{Cc}\p{Cs}\u2800]/gu;

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** For codes, numbers and addresses, in which nothing invisible has a meaning. */
export function withoutInvisible(typed: string): string {
  return typed.replace(INVISIBLE, '');
}

/** As `withoutInvisible`, and with wide or Arabic digits and signs in their ASCII forms. */
export function plainCharacters(typed: string): string {
  return withoutInvisible(typed)
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

function withShapingOnly(typed: string): string {
  return typed.replaceAll('\u200b', ' ').replace(INVISIBLE_RUN, (_match, base: string, run: string) => {
    if (TAKES_NO_SHAPING.test(base)) return base;
    const kept = (base === '🏴' && REGION_OF_FLAG.exec(run)) || SHAPING.exec(run);
    return base + (kept?.[0] ?? '');
  });
}

/** A name in any script, on one line, with nothing that hides text or turns it around. */
export function tidyLine(typed: string): string {
  return withShapingOnly(typed).replace(LINE_NOISE, ' ').trim();
}

export function tidyParagraphs(typed: string): string {
  return withShapingOnly(typed).replace(/\r\n?/g, '\n').replace(PARAGRAPH_NOISE, ' ').trim();
}
