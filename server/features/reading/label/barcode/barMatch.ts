/** Where bars lie along a profile, as shares of its length, and how a can or a slant bends their spacing. */
export type Placement = [start: number, end: number, lean: number, bulge: number];

export type BarFit = { placement: Placement; match: number };

const SAMPLES_A_MODULE = 2;
/** Light changes slowly along a code, so each sample is taken against the mean of this many on each side. */
const SURROUNDINGS = 8;
/** The blank beside the bars, without which a short code would match half of a long one. */
const MARGIN = '0000';
const BLUR = [1, 3, 5, 6, 5, 3, 1];

function detail(values: Float32Array): Float32Array {
  const sums = new Float32Array(values.length + 1);
  for (let at = 0; at < values.length; at++) sums[at + 1] = (sums[at] as number) + (values[at] as number);
  let energy = 1e-9;
  for (let at = 0; at < values.length; at++) {
    const [from, to] = [Math.max(0, at - SURROUNDINGS), Math.min(values.length, at + SURROUNDINGS + 1)];
    values[at] = (values[at] as number) - ((sums[to] as number) - (sums[from] as number)) / (to - from);
    energy += (values[at] as number) ** 2;
  }
  return values.map((value) => value / Math.sqrt(energy));
}

/** The lightness that a slightly blurred photo of these modules would show. */
function expected(bars: string): Float32Array {
  const modules = MARGIN + bars + MARGIN;
  const isLight = (at: number): number => (modules[Math.floor(at / SAMPLES_A_MODULE)] === '1' ? 0 : 1);
  return detail(
    Float32Array.from({ length: modules.length * SAMPLES_A_MODULE }, (_, at) =>
      BLUR.reduce((sum, weight, offset) => sum + weight * isLight(at + offset - (BLUR.length - 1) / 2), 0),
    ),
  );
}

function correlation(profile: Float32Array, wanted: Float32Array, [start, end, lean, bulge]: Placement): number {
  const seen = new Float32Array(wanted.length);
  for (let at = 0; at < seen.length; at++) {
    const along = (at + 0.5) / seen.length;
    const bent = along + along * (1 - along) * (lean + bulge * (2 * along - 1));
    const x = Math.max(0, Math.min(profile.length - 1.001, (start + bent * (end - start)) * profile.length));
    seen[at] = (profile[x | 0] as number) * (1 - (x % 1)) + (profile[(x | 0) + 1] as number) * (x % 1);
  }
  return detail(seen).reduce((sum, value, at) => sum + value * (wanted[at] as number), 0);
}

function climb(profile: Float32Array, wanted: Float32Array, from: Placement): BarFit {
  let best = { placement: from, match: correlation(profile, wanted, from) };
  for (let step = 0.004; step > 0.0004; ) {
    const before = best;
    for (const [part, size] of [1, 1, 6, 16].entries()) {
      for (const sign of [-1, 1]) {
        const placement = best.placement.with(part, (best.placement[part] as number) + sign * size * step) as Placement;
        const match = correlation(profile, wanted, placement);
        if (match > best.match + 1e-4) best = { placement, match };
      }
    }
    if (best === before) step /= 2;
  }
  return best;
}

/** Bars look the same at two heights, which text and pictures do not. From -1 to 1. */
export function likeness(upper: Float32Array, lower: Float32Array): number {
  const other = detail(lower.slice());
  return detail(upper.slice()).reduce((sum, value, at) => sum + value * (other[at] as number), 0);
}

const CODES_REFITTED = 16;

/** The codes whose bars best match a profile of lightness near a known placement, best first, from 1 down to -1. */
export function rank<Code extends { modules: string }>(
  profile: Float32Array,
  codes: Code[],
  near: Placement,
): { code: Code; match: number }[] {
  return codes
    .map((code) => ({ code, wanted: expected(code.modules) }))
    .map((each) => ({ ...each, match: correlation(profile, each.wanted, near) }))
    .sort((a, b) => b.match - a.match)
    .slice(0, CODES_REFITTED)
    .map(({ code, wanted }) => ({ code, match: climb(profile, wanted, near).match }))
    .sort((a, b) => b.match - a.match);
}

const ENDS = Array.from({ length: 40 }, (_, step) => 0.02 + step * 0.008);
const BENDS = [
  [0, 0],
  [-0.12, 0],
  [0.12, 0],
  [0, 0.25],
] as const;
const STARTS_CLIMBED = 12;

/** The best match of a code's bars anywhere in a profile of which they fill the middle third or more. */
export function fit(profile: Float32Array, modules: string): BarFit {
  const wanted = expected(modules);
  return ENDS.flatMap((start) => ENDS.flatMap((end) => BENDS.map((bend): Placement => [start, 1 - end, ...bend])))
    .map((placement) => ({ placement, match: correlation(profile, wanted, placement) }))
    .sort((a, b) => b.match - a.match)
    .slice(0, STARTS_CLIMBED)
    .map(({ placement }) => climb(profile, wanted, placement))
    .reduce((best, other) => (other.match > best.match ? other : best));
}
