export type Turn = {
  /** Jobs take turns by this. */
  userId: string;
  /** No one is waiting for it, so it goes after every job that someone is waiting for. */
  isBackground?: boolean;
  /** It needs much memory. Such jobs run one at a time, and their child is then replaced. */
  isHeavy?: boolean;
};

/** The job to run next, if any may. No user gets every child, so one user's slow files never hold up another's. */
export function nextInLine<Job extends Turn>(waiting: Job[], running: Turn[], children: number): Job | undefined {
  const mostForOneUser = Math.max(1, children - 1);
  const mayRun = (job: Turn): boolean =>
    !(job.isHeavy && running.some((other) => other.isHeavy)) &&
    running.filter((other) => other.userId === job.userId && (job.isBackground || !other.isBackground)).length <
      mostForOneUser;
  return waiting.find((job) => !job.isBackground && mayRun(job)) ?? waiting.find(mayRun);
}

export function sentToBack<Job extends Turn>(waiting: Job[], userId: string): Job[] {
  return [...waiting.filter((job) => job.userId !== userId), ...waiting.filter((job) => job.userId === userId)];
}
