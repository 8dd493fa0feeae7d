import { asDigits, squash } from '../rows/words';

/** Where one photo of a long receipt gives way to the next: the upper's rows before `end`, the lower's from `start`. */
export type Seam = { end: number; start: number };

/** The best way found to pair the rows before some place in each photo. */
type Path = { score: number; pairs: Seam[] };

// Many rows of a receipt are nearly alike, so only what is the same, or the same but for a letter or two, counts for much.
const SCORES = { same: 1, sameFigures: 0.4, alike: -0.2, unlike: -1, skipped: -0.7, cutThrough: -0.1 };
const LEAST_LIKENESS = 0.75;
const FEWEST_LETTERS = 3;
const MOST_SEAMS = 4;

function pairsOfLetters(text: string): string[] {
  return [...text.slice(1)].map((letter, at) => text.charAt(at) + letter);
}

function countShared(one: string[], other: string[]): number {
  const unmatched = [...other];
  return one.filter((pair) => {
    const at = unmatched.indexOf(pair);
    return at >= 0 && unmatched.splice(at, 1);
  }).length;
}

type Print = { letters: string; pairs: string[]; figures: string; at: number };

/** Specks and rules are seen in one photo and not in the next. */
function printsOf(rows: string[]): Print[] {
  return rows
    .map((row, at) => {
      const letters = asDigits(squash(row));
      return { letters, pairs: pairsOfLetters(letters), figures: row.match(/\d[\d.]*\d/g)?.join() ?? '', at };
    })
    .filter(({ letters }) => letters.length >= FEWEST_LETTERS);
}

function scoreOf(one: Print, other: Print): number {
  if (one.letters === other.letters) return SCORES.same;
  const [shorter, longer] = one.pairs.length < other.pairs.length ? [one, other] : [other, one];
  const shared = countShared(shorter.pairs, longer.pairs);
  if (2 * shared >= LEAST_LIKENESS * (shorter.pairs.length + longer.pairs.length)) {
    return one.figures === other.figures ? SCORES.sameFigures : SCORES.alike;
  }
  // One photo may have lost a faint price.
  return shared >= LEAST_LIKENESS * shorter.pairs.length ? SCORES.alike : SCORES.unlike;
}

/** For each number of rows from the top of both photos, the best pairing that begins at the top of either. */
function pairings(upper: Print[], lower: Print[]): Path[][] {
  const nothing: Path = { score: 0, pairs: [] };
  const paths = [[nothing, ...lower.map(() => nothing)]];
  for (const [i, above] of upper.entries()) {
    const [before, row] = [paths[i] as Path[], [nothing]];
    for (const [j, below] of lower.entries()) {
      const step = ({ score, pairs }: Path = nothing, points: number, isAtEdge: boolean): Path => ({
        score: score + (isAtEdge ? Math.max(points, SCORES.cutThrough) : points),
        pairs: points > 0 ? [...pairs, { end: above.at + 1, start: below.at + 1 }] : pairs,
      });
      const [isLast, isFirst] = [i === upper.length - 1, j === 0];
      const ways = [
        step(before[j], scoreOf(above, below), isLast || isFirst),
        step(before[j + 1], SCORES.skipped, isLast),
        step(row[j], SCORES.skipped, isFirst),
      ];
      row.push(ways.reduce((a, b) => (b.score > a.score ? b : a)));
    }
    paths.push(row);
  }
  return paths;
}

/**
 * The ways in which two photos may overlap, the likeliest first and no overlap last. Each seam lies in the middle of
 * its overlap, away from the rows that the photos' edges cut through.
 */
export function seamsBetween(upperRows: string[], lowerRows: string[]): Seam[] {
  const paths = pairings(printsOf(upperRows), printsOf(lowerRows));
  const overlaps = (paths.at(-1) as Path[]).map(({ score, pairs }) => ({
    score,
    seam: pairs[(pairs.length - 1) >> 1],
  }));
  // The lower photo may show nothing that the upper does not.
  const within = paths.slice(0, -2).map((row) => row.at(-1) as Path);
  const closeUps = within.map(({ score, pairs }) => ({
    score: pairs.length > lowerRows.length / 2 ? score : 0,
    seam: { end: upperRows.length, start: lowerRows.length },
  }));
  const seams = [...overlaps, ...closeUps]
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .flatMap(({ seam }) => seam ?? [])
    .filter((seam, at, all) => all.findIndex(({ end, start }) => end - start === seam.end - seam.start) === at);
  return [...seams.slice(0, MOST_SEAMS), { end: upperRows.length, start: 0 }];
}
