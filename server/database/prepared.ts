import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

type Params = Record<string, unknown>;

/** Stands where a value will go, and knows where to find it in the parameters of a later call. */
class Slot {
  constructor(readonly path: readonly string[]) {}

  valueIn(params: Params): unknown {
    let value: unknown = params;
    for (const step of this.path) value = (value as Params)[step];
    return value;
  }
}

function toSlots(value: unknown, path: string[]): unknown {
  if (typeof value !== 'object' || value === null) return new Slot(path);
  const entries = Object.entries(value).map(([key, inner]) => [key, toSlots(inner, [...path, key])] as const);
  return Array.isArray(value) ? entries.map(([, slot]) => slot) : Object.fromEntries(entries);
}

/**
 * Builds a query once and runs it many times, for the busiest routes, where building costs more than running.
 *
 * `build` is given placeholders, so it may pass its parameters to Kysely but not compute with them. Every call
 * must pass the same keys. Top-level arrays may vary in length.
 */
export function prepared<Given extends Params, Result>(
  build: (db: Db, params: Given) => Compilable<Result>,
): (db: Db, params: Given) => Promise<Result[]> {
  const compiled = new Map<string, CompiledQuery<Result>>();

  return async (db, params) => {
    let shape = db.getExecutor().adapter.constructor.name;
    for (const value of Object.values(params)) if (Array.isArray(value)) shape += `,${value.length}`;

    let query = compiled.get(shape);
    if (!query) {
      query = build(db, toSlots(params, []) as Given).compile();
      compiled.set(shape, query);
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? value.valueIn(params) : value));
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}
