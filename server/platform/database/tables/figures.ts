/** One of the running totals from which the program's figures are made. `figures/tallies.ts` names the topics. */
export type Tally = {
  topic: string;
  key: string;
  count: number;
  rewardCents: number;
  units: number;
  valueCents: number;
};

export type FigureTables = {
  tallies: Tally;
  /** What each submission added to the tallies when it was last counted: JSON, in that version of `Facts`. */
  countedSubmissions: { submissionId: string; version: number; facts: string };
};
