import search from 'approx-string-match';
import type { Found } from '../../findings';
import type { Row } from '../../text/rows';
import { squash, wordEndsOf, words } from '../rows/words';
import { CHAIN_FORMS, type ChainForm, OWNERS } from './chains';

const POINTS = { heading: 5, inHeader: 3, signature: 3, mentioned: 1.5 };
const ENOUGH = 2;
const OWNER_SHARE = 0.45;
const MOST_MENTIONS = 3;

/** What stands before or after a store's name where it signs its receipt. */
const BEFORE_NAME = words`(WELCOMETO | SHOPPING(AT|WITH)? | CHOOSING | VISITING | WWW | TELL | TALKTO)(YOUR)?$`;
const AFTER_NAME = words`^(STORES?|MARKETS?|FOODS?)? (COM|US$|LISTENS|FEEDBACK|SURVEY|CARES|REWARDS)`;
const AFTER_HEADING = words`^(STORES?|(SUPER)?MARKETS?|FOODS?|PHARMACY|WHOLESALE|SUPERCENTER|INC|PLUS)* (\d.*|.)?$`;
const KIND_OF_STREET = words`ST|STREET|AVE|AVENUE|RD|ROAD|DR|DRIVE|BLVD|WAY|PKWY|PLAZA|SQUARE|LANE|LN|CENTER|SHOPPINGCENTER`;
/** Of a row with a star in the place of the name: an address, or one of the staff, such as "Cashier: Ralph S". */
const STREET_OR_PERSON = words`\*${KIND_OF_STREET}$ | ^\d+(N|S|E|W)?\*${KIND_OF_STREET} | (CASHIER|MANAGER|MGR|DIRECTOR)(WAS|IS)?\*`;

/** One letter for each set that the model confuses. */
function fold(squashed: string): string {
  return squashed.replace(/[L1]/g, 'I').replace(/0/g, 'O').replace(/5/g, 'S');
}

function errorsAllowed({ form, isAmbiguous }: ChainForm, isHeading: boolean): number {
  if (isAmbiguous || form.length < 6) return 0;
  return Math.floor((form.length + (isHeading ? 3 : 0)) / 8.5);
}

/** A name with n errors has one of n + 1 pieces whole, and looking for those first rules out most chains quickly. */
const CHAINS = CHAIN_FORMS.map((chain) => {
  const [form, count] = [fold(chain.form), errorsAllowed(chain, true) + 1];
  const pieces = Array.from({ length: count }, (_, at) =>
    form.slice((at * form.length) / count, ((at + 1) * form.length) / count),
  );
  return { ...chain, form, pieces };
});

/** Text in which a chain may be named. */
type Place = {
  row: Row;
  text: string;
  /** Where in `text`, which is squashed, a word ends. */
  wordEnds: number[];
  kind: 'header' | 'twoHeaderRows' | 'footer';
};

function placeOf(kind: Place['kind'], row: Row, printed = row.text): Place {
  return { row, kind, text: squash(printed), wordEnds: wordEndsOf(printed) };
}

function pointsIn({ text, kind, wordEnds }: Place, chain: ChainForm): number {
  const isHeader = kind !== 'footer';
  const [match] = search(fold(text), chain.form, errorsAllowed(chain, isHeader));
  if (!match) return 0;
  const [before, after] = [text.slice(0, match.start), text.slice(match.end)];
  if (STREET_OR_PERSON.test(`${before}*${after}`)) return 0;
  const exactness = 1 - match.errors / 4;
  const isHeading = isHeader && before.length <= (chain.isAmbiguous ? 0 : 1) && AFTER_HEADING.test(after);
  if (isHeading || kind === 'twoHeaderRows') return isHeading ? POINTS.heading * exactness : 0;

  const [isIntroduced, isFollowed] = [BEFORE_NAME.test(before), AFTER_NAME.test(after)];
  const startsWord = before === '' || wordEnds.includes(match.start);
  if (chain.isAmbiguous) {
    const isSigned = isIntroduced ? isFollowed || AFTER_HEADING.test(after) : isFollowed && startsWord;
    return isSigned ? POINTS.signature : 0;
  }
  if (isIntroduced || isFollowed) return POINTS.signature * exactness;
  if (chain.form.length < 10 && (match.errors > 0 || !startsWord || !wordEnds.includes(match.end))) return 0;
  return (isHeader ? POINTS.inHeader : POINTS.mentioned) * exactness;
}

/** The chain that the header and footer name most plainly. Purchases are left out, since stores sell each other's brands. */
export function findChain(header: Row[], footer: Row[]): Found<string> | null {
  const places = [
    ...header.map((row) => placeOf('header', row)),
    ...header.slice(1).map((row, at) => placeOf('twoHeaderRows', row, `${header[at]?.text} ${row.text}`)),
    ...footer.map((row) => placeOf('footer', row)),
  ];
  const whole = fold(places.map(({ text }) => text).join(' '));
  const mentions = CHAINS.filter(({ pieces }) => pieces.some((piece) => whole.includes(piece)))
    .flatMap((chain) => places.map((place) => ({ row: place.row, name: chain.name, points: pointsIn(place, chain) })))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points);
  const [best] = mentions
    .map((one) => {
      const same = mentions.filter(({ name }) => name === one.name);
      const rows = same.filter(({ row }, at) => same.findIndex((other) => other.row === row) === at);
      const points = rows.slice(0, MOST_MENTIONS).reduce((sum, other, at) => sum + other.points / (at + 1), 0);
      const isOnlyOwner = OWNERS.includes(one.name) && one.points < POINTS.heading;
      return { ...one, points, rank: points * (isOnlyOwner ? OWNER_SHARE : 1) };
    })
    .filter(({ points }) => points >= ENOUGH)
    .sort((a, b) => b.rank - a.rank);
  return best ? { value: best.name, region: best.row.region } : null;
}
