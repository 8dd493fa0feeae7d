import { type SelectQueryBuilder, sql } from 'kysely';

const ROWS_PER_PAGE = 500;

/** Goes through a query in the order of a unique column. Nothing is held between pages, so the caller may write. */
export async function* inPages<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  column: keyof NoInfer<Row> & string,
): AsyncGenerator<Row[]> {
  for (let after: unknown = ''; ; ) {
    const rows = await query
      .where(sql.ref(column), '>', after)
      .orderBy(sql.ref(column))
      .limit(sql.lit(ROWS_PER_PAGE))
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = last[column];
  }
}

export async function* oneByOne<Row>(pages: AsyncGenerator<Row[]>): AsyncGenerator<Row> {
  for await (const rows of pages) yield* rows;
}
