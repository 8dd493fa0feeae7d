/** One of the running totals from which the program's figures are made. `figures/tallies.ts` names the topics. */
export type Tally = {
  topic: string;
  key: string;
  count: number;
  rewardCents: number;
  units: number;
  valueCents: number;
};

/** Only the figures see these, by `withTables`, so that no one else has to fill them in. */
export type FigureTables = {
  tallies: Tally;
  /** Claims that looked like one receipt while both were approved. The lower id is first. */
  approvedTwins: { firstId: string; secondId: string };
  /** The status and time of review when the row was last counted, and what it then added to the tallies, as JSON. */
  submissions: { countedState: string; countedFacts: string | null };
};
