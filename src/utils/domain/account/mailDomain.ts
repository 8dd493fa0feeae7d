// A domain with accents has one ASCII spelling, xn--, which is what is stored, compared and mailed to. Staff see that
// too, since it gives a look-alike letter away. Hermes's URL does not convert, so Punycode (RFC 3492) is written out.

const PREFIX = 'xn--';
const DIGITS = 'abcdefghijklmnopqrstuvwxyz0123456789';
const BASE = DIGITS.length;
const FIRST_ENCODED = 0x80;
const LAST_CODE_POINT = 0x10ffff;
const FIRST_BIAS = 72;
const LONGEST_LABEL = 63;
const ACCENTED_LABEL = /^(?!xn--)(?=.*\P{ASCII})[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}·-]*$/u;

/** A digit below this is its number's last. */
function thresholdAt(place: number, bias: number): number {
  return Math.min(Math.max(BASE * (place + 1) - bias, 1), 26);
}

function biasAfter(delta: number, length: number, isFirst: boolean): number {
  let rest = Math.floor(delta / (isFirst ? 700 : 2));
  rest += Math.floor(rest / length);
  let bias = 0;
  for (; rest > 455; bias += BASE) rest = Math.floor(rest / (BASE - 1));
  return bias + Math.floor((BASE * rest) / (rest + 38));
}

function digitsOf(rest: number, bias: number, place = 0): string {
  const threshold = thresholdAt(place, bias);
  if (rest < threshold) return DIGITS.charAt(rest);
  const [over, radix] = [rest - threshold, BASE - threshold];
  return DIGITS.charAt(threshold + (over % radix)) + digitsOf(Math.floor(over / radix), bias, place + 1);
}

function encodeLabel(label: string): string {
  if (label.length > LONGEST_LABEL || label.endsWith('-') || !ACCENTED_LABEL.test(label)) return label;
  const points = Array.from(label, (letter) => letter.codePointAt(0) as number);
  const plain = label.replace(/\P{ASCII}/gu, '');
  const accented = [...new Set(points)].filter((point) => point >= FIRST_ENCODED).sort((a, b) => a - b);
  let encoded = plain && `${plain}-`;
  let [reached, delta, bias, length] = [FIRST_ENCODED, 0, FIRST_BIAS, plain.length];
  for (const next of accented) {
    delta += (next - reached) * (length + 1);
    for (const point of points) {
      if (point < next) delta++;
      if (point !== next) continue;
      encoded += digitsOf(delta, bias);
      bias = biasAfter(delta, length + 1, length === plain.length);
      [delta, length] = [0, length + 1];
    }
    [delta, reached] = [delta + 1, next + 1];
  }
  return PREFIX + encoded;
}

function decodeLabel(label: string): string {
  const [, plain = '', digits = ''] = /^xn--(?:(.*)-)?([a-z\d]+)$/.exec(label) ?? [];
  const letters = [...plain];
  let [point, index, bias, delta, weight, place] = [FIRST_ENCODED, 0, FIRST_BIAS, 0, 1, 0];
  for (const character of digits) {
    const [digit, threshold] = [DIGITS.indexOf(character), thresholdAt(place++, bias)];
    delta += digit * weight;
    weight *= BASE - threshold;
    if (digit >= threshold) continue;
    const length = letters.length + 1;
    bias = biasAfter(delta, length, letters.length === plain.length);
    point += Math.floor((index + delta) / length);
    if (point > LAST_CODE_POINT) return label;
    index = (index + delta) % length;
    letters.splice(index++, 0, String.fromCodePoint(point));
    [delta, weight, place] = [0, 1, 0];
  }
  const decoded = letters.join('');
  // Typed again, what is shown must lead to the same account.
  return encodeLabel(folded(decoded)) === label ? decoded : label;
}

/** Letter by letter, because a whole word's last Σ would become ς, which names another domain. */
function folded(domain: string): string {
  const letters = Array.from(domain.normalize('NFKC'), (letter) => letter.toLowerCase());
  return letters.join('').normalize('NFC').replaceAll('。', '.');
}

function withDomain(address: string, change: (domain: string) => string[]): string {
  const start = address.lastIndexOf('@') + 1;
  return start === 0 ? address : address.slice(0, start) + change(address.slice(start)).join('.');
}

/** A label that cannot be part of a domain keeps its letters, and so is refused. */
export function withAsciiDomain(address: string): string {
  return withDomain(address, (domain) => folded(domain).split('.').map(encodeLabel));
}

/** For showing someone their own address. */
export function withReadableDomain(address: string): string {
  return withDomain(address, (domain) => domain.split('.').map(decodeLabel));
}
