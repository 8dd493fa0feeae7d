export type Turn = {
  userId: string;
  /** The accounts of the same person, who all have one turn between them. */
  sharesTurnWith?: string[];
  /** No one is waiting for it. Read afresh while the task waits, so its sender can clear it when someone starts to. */
  isBackground?: boolean;
  /** It needs much memory. Such tasks run one at a time, and their child is then replaced. */
  isHeavy?: boolean;
  /** It lets others have about this much work each before it, as if it had already taken that long. */
  yieldsMs?: number;
};

/** What the background yields. It is finite, so that no stream of requests can keep the background from its turn. */
const BACKGROUND_YIELDS_MS = 3000;

function isSamePerson(one: Turn, other: Turn): boolean {
  const counts = (turn: Turn, { userId }: Turn): boolean =>
    turn.userId === userId || Boolean(turn.sharesTurnWith?.includes(userId));
  return counts(one, other) || counts(other, one);
}

/**
 * Shares work out among people by the time that it takes (start-time fair queueing). A place in the line is counted in
 * milliseconds of work: a task moves its person back by as long as it took, and the lowest place goes first.
 */
export class Line<Task extends Turn> {
  /** In order of arrival, with the place at which each joined. */
  private readonly joinedAtMs = new Map<Task, number>();
  /** By account, for those who are behind the front. */
  private readonly placesMs = new Map<string, number>();
  private frontMs = 0;

  waiting(): Task[] {
    return [...this.joinedAtMs.keys()];
  }

  join(task: Task): void {
    this.joinedAtMs.set(task, this.placeOf(task));
  }

  leave(task: Task): void {
    this.joinedAtMs.delete(task);
  }

  /** The task to run next, if any may. No person gets every child, so their slow files never hold up another's. */
  next(running: Turn[], children: number): Task | undefined {
    const mayRun = (task: Turn): boolean =>
      !(task.isHeavy && running.some((other) => other.isHeavy)) &&
      running.filter((other) => isSamePerson(task, other)).length < Math.max(1, children - 1);
    let [first, lowestMs]: [Task | undefined, number] = [undefined, Number.POSITIVE_INFINITY];
    for (const [task, joinedAtMs] of this.joinedAtMs) {
      const yieldsMs = task.isBackground ? BACKGROUND_YIELDS_MS : (task.yieldsMs ?? 0);
      const placeMs = Math.max(joinedAtMs + yieldsMs, this.placeOf(task));
      if (placeMs < lowestMs && mayRun(task)) [first, lowestMs] = [task, placeMs];
    }
    return first;
  }

  /** The front comes up to whoever is served, so that work which kept no one waiting is not held against them. */
  serve(task: Task): void {
    this.leave(task);
    this.frontMs = this.placeOf(task);
  }

  charge(turn: Turn, tookMs: number): void {
    this.placesMs.set(turn.userId, this.placeOf(turn) + tookMs);
    // Slower than anyone who is being served, and yet it moves, or a stream of newcomers would pass everyone for ever.
    this.frontMs += tookMs / (2 * (this.joinedAtMs.size + 1));
    for (const [userId, placeMs] of this.placesMs) if (placeMs <= this.frontMs) this.placesMs.delete(userId);
  }

  private placeOf({ userId, sharesTurnWith = [] }: Turn): number {
    return [userId, ...sharesTurnWith].reduce((ms, id) => Math.max(ms, this.placesMs.get(id) ?? 0), this.frontMs);
  }
}
