import { type RawBuilder, sql } from 'kysely';
import { isPostgres } from './dialects';
import type { Db } from './tables';

/** A query whose rows have one column, `value`. */
export type Values = RawBuilder<{ value: unknown }>;

/** Any number of values as one parameter, so that one prepared statement serves them all. */
export function packList(db: Db, values: (string | number)[]): string {
  const json = JSON.stringify([...new Set(values)]);
  return isPostgres(db) ? `{${json.slice(1, -1)}}` : json;
}

export function unpackList(db: Db, packed: string, type: 'text' | 'bigint'): Values {
  // The inner select hides the list's length from the planner, which would otherwise plan each call afresh.
  return isPostgres(db)
    ? sql`select value from unnest((select ${packed}::${sql.raw(type)}[])) as list(value)`
    : sql`select value from json_each(${packed})`;
}

export function allOf(...parts: Values[]): Values {
  return sql`${sql.join(
    parts.map((part) => sql`select value from (${part}) as part`),
    sql` union all `,
  )}`;
}

/** Runs `lookUp` for each of `values`, which it names `sought.value`, and stops each run after `most` rows. */
export function fewOfEach(db: Db, values: Values, most: number, lookUp: Values): Values {
  const few = sql`${lookUp} limit ${sql.lit(most)}`;
  return isPostgres(db)
    ? sql`select found.value from (${values}) as sought cross join lateral (${few}) as found`
    : sql`select found.value from (${values}) as sought
        cross join json_each((select json_group_array(value) from (${few}))) as found`;
}
