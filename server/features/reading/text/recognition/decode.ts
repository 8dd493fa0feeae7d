import { median } from '../geometry';

export type Reading = {
  text: string;
  /** The mean chance of the letters, from 0 to 1. */
  confidence: number;
  /** The chance of each letter of `text`. */
  chances: number[];
};

/** A letter, the step at which it starts, and the best chance of a space since the letter before. */
type Letter = { letter: string; chance: number; step: number; spaceChance: number };

// Trained mostly on Chinese, the model is slow to give a space. A slight chance of one is enough at a wide gap.
const SPACE_EVIDENCE = [
  { gap: 0, chance: 0.4 },
  { gap: 1.2, chance: 0.03 },
  { gap: 1.6, chance: 0.002 },
];
/** Narrow signs leave gaps inside a number. */
const INSIDE_NUMBER = /\d[.,:/-]|[.,:/$-]\d/;

/** The model cannot always tell these apart, and readers of its text do not need it to. */
const SAME_SHAPE = ['0Oo', '1lI', '.,'];

function looksSame(one: string, other: string): boolean {
  return (
    one.toLowerCase() === other.toLowerCase() || SAME_SHAPE.some((set) => set.includes(one) && set.includes(other))
  );
}

/** The two likeliest entries of the alphabet at one step. */
function bestTwo(chances: Float32Array): [number, number] {
  let best = 0;
  let second = 1;
  for (let at = 1; at < chances.length; at++) {
    if ((chances[at] as number) > (chances[best] as number)) [best, second] = [at, best];
    else if ((chances[at] as number) > (chances[second] as number)) second = at;
  }
  return [best, second];
}

/** The likeliest letter at each step. One that lasts for several steps counts once. */
function lettersIn(steps: Float32Array, alphabet: string[]): Letter[] {
  const letters: Letter[] = [];
  const space = alphabet.length - 1;
  let [previous, spaceChance] = [0, 0];
  for (let step = 0; step * alphabet.length < steps.length; step++) {
    const chances = steps.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const [best, second] = bestTwo(chances);
    const [letter = '', rival = '', rivalChance = 0] = [alphabet[best], alphabet[second], chances[second]];
    const chance = (chances[best] as number) + (rival && looksSame(letter, rival) ? rivalChance : 0);
    const last = letters.at(-1);
    if (letter.trim() === '') spaceChance = Math.max(spaceChance, letter ? 1 : (chances[space] as number));
    else if (last && best === previous) last.chance = Math.max(last.chance, chance);
    else {
      letters.push({ letter, chance, step, spaceChance });
      spaceChance = 0;
    }
    previous = best;
  }
  return letters;
}

/** Turns the recogniser's chances into text. The space is the last of the alphabet. */
export function decode(steps: Float32Array, alphabet: string[]): Reading {
  const letters = lettersIn(steps, alphabet);
  const gaps = letters.slice(1).map(({ step }, at) => step - (letters[at] as Letter).step);
  const usual = gaps.filter((gap) => gap <= median(gaps) + 1);
  const pitch = usual.reduce((sum, gap) => sum + gap, 0) / usual.length;
  const spaced = letters.flatMap((one, at) => {
    const [before, gap = 0] = [letters[at - 1], gaps[at - 1]];
    const isLikely = SPACE_EVIDENCE.some((least) => gap >= least.gap * pitch && one.spaceChance >= least.chance);
    const isSpaced = before && (INSIDE_NUMBER.test(before.letter + one.letter) ? one.spaceChance === 1 : isLikely);
    return isSpaced ? [{ letter: ' ', chance: 1 }, one] : [one];
  });
  return {
    text: spaced.map(({ letter }) => letter).join(''),
    confidence: letters.reduce((sum, { chance }) => sum + chance, 0) / Math.max(1, letters.length),
    chances: spaced.map(({ chance }) => chance),
  };
}
