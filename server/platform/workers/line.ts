export type Turn = {
  /** Tasks take turns by this. */
  userId: string;
  /** No one is waiting for it, so it goes after every task that someone is waiting for. */
  isBackground?: boolean;
  /** It needs much memory. Such tasks run one at a time, and their child is then replaced. */
  isHeavy?: boolean;
};

/** The task to run next, if any may. No user gets every child, so one user's slow files never hold up another's. */
export function nextInLine<Task extends Turn>(waiting: Task[], running: Turn[], children: number): Task | undefined {
  const mostForOneUser = Math.max(1, children - 1);
  const mayRun = (task: Turn): boolean =>
    !(task.isHeavy && running.some((other) => other.isHeavy)) &&
    running.filter((other) => other.userId === task.userId && (task.isBackground || !other.isBackground)).length <
      mostForOneUser;
  return waiting.find((task) => !task.isBackground && mayRun(task)) ?? waiting.find(mayRun);
}

export function sentToBack<Task extends Turn>(waiting: Task[], userId: string): Task[] {
  return [...waiting.filter((task) => task.userId !== userId), ...waiting.filter((task) => task.userId === userId)];
}
