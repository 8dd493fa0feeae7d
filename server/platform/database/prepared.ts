import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { followsFailure, isPostgres } from './dialects';
import type { Db } from './tables';

type Params = Record<string, unknown>;
type Build<Given, Result> = (db: Db, params: Given) => Compilable<Result>;

/** The parameters' keys, with a slot in place of each value. */
type Form = Slot | Map<string, Form>;
type Template<Result> = { form: Form; query: CompiledQuery<Result> };

function misuse(problem: string): Error {
  return new Error(`A prepared query cannot ${problem}`);
}

/** Stands where a value will go, and knows its place among the values of a later call. */
class Slot {
  constructor(readonly index: number) {}

  [Symbol.toPrimitive](): never {
    throw misuse('compute with a parameter');
  }
}

function isGroup(value: unknown): value is Params {
  return typeof value === 'object' && (Array.isArray(value) || value?.constructor === Object);
}

function replaceValues(given: unknown, replacement: () => unknown, depth = 0): unknown {
  if (!isGroup(given)) return replacement();
  const replace = (inner: unknown): unknown => replaceValues(inner, replacement, depth + 1);
  if (!Array.isArray(given)) return Object.fromEntries(Object.keys(given).map((key) => [key, replace(given[key])]));
  if (depth > 1) throw misuse('take a nested array');
  return given.map(replace);
}

function formOf(slots: unknown): Form {
  return isGroup(slots) ? new Map(Object.keys(slots).map((key) => [key, formOf(slots[key])])) : (slots as Slot);
}

/** Puts each value of a call at the index of its slot. */
function fill(values: unknown[], given: unknown, form: Form | undefined): void {
  if (given === undefined) throw misuse('take a missing or undefined parameter');
  if (form instanceof Slot && !isGroup(given)) {
    values[form.index] = given;
    return;
  }
  const keys = isGroup(given) && Object.keys(given);
  if (!keys || !(form instanceof Map) || keys.length !== form.size) throw misuse('take other keys than it first did');
  for (const key of keys) fill(values, (given as Params)[key], form.get(key));
}

function bind<Result>(template: Template<Result>, params: unknown): CompiledQuery<Result> {
  const values: unknown[] = [];
  fill(values, params, template.form);
  const { sql, query, queryId, parameters } = template.query;
  return {
    sql,
    query,
    queryId,
    parameters: parameters.map((part) => (part instanceof Slot ? values[part.index] : part)),
  };
}

function toTemplate<Given, Result>(build: Build<Given, Result>, db: Db, params: Given): Template<Result> {
  let count = 0;
  const slots = replaceValues(params, () => new Slot(count++));
  const query = build(db, slots as Given).compile();
  // Kysely freezes its list of parameters, and a frozen array is slow to go through.
  const template = { form: formOf(slots), query: { ...query, parameters: [...query.parameters] } };

  // Slots are truthy, so a branch on one shows when the query is built from nulls.
  for (const sample of [params, replaceValues(params, () => null) as Given]) {
    const [bound, built] = [bind(template, sample), build(db, sample).compile()];
    if (bound.sql !== built.sql || bound.parameters.some((value, index) => value !== built.parameters[index])) {
      throw misuse('branch on a parameter, or compute with one');
    }
  }
  return template;
}

/** Kysely would keep a transaction's next statement back until this one is answered. PostgreSQL runs them in order. */
async function pipelined<Result>(trx: Db, query: CompiledQuery<Result>): Promise<QueryResult<Result>> {
  const sent = await trx
    .getExecutor()
    .provideConnection(async (connection) => ({ answer: connection.executeQuery<Result>(query) }));
  return sent.answer;
}

/**
 * Builds a query once and runs it many times, for the busiest routes, where building costs more than running.
 *
 * `build` is given placeholders, so it may pass its parameters to Kysely but not compute with them or branch on
 * them. Every call must pass the same keys. Top-level arrays may vary in length. Anything else throws, except a
 * comparison of a parameter, which JavaScript gives a placeholder no way to notice.
 */
export function prepared<Given extends Params, Result>(
  build: Build<Given, Result>,
): (db: Db, params: Given) => Promise<Result[]> {
  const templates = new Map<string, Template<Result>>();

  return async (db, params) => {
    let shape = isPostgres(db) ? 'postgres' : 'sqlite';
    for (const key in params) if (Array.isArray(params[key])) shape += `,${params[key].length}`;

    const template = templates.get(shape) ?? toTemplate(build, db, params);
    templates.set(shape, template);
    const query = bind(template, params);
    const isPipelined = isPostgres(db) && db.isTransaction;
    return (await (isPipelined ? pipelined(db, query) : db.getExecutor().executeQuery<Result>(query))).rows;
  };
}

/** PostgreSQL fails every statement that follows a failure, and one of those may be heard of first. */
async function rethrowCause(error: unknown, statements: unknown[]): Promise<never> {
  if (!followsFailure(error)) throw error;
  const errors = (await Promise.allSettled(statements)).flatMap((one) =>
    one.status === 'rejected' ? [one.reason] : [],
  );
  throw errors.find((other) => !followsFailure(other)) ?? error;
}

/**
 * Awaits prepared statements of one transaction. They run in the order given, and share one trip to PostgreSQL.
 * A function given here keeps its place only for what it sends before its first `await`.
 */
export function inOneTrip<Answers extends unknown[]>(
  ...statements: Answers
): Promise<{ [Index in keyof Answers]: Awaited<Answers[Index]> }> {
  return Promise.all(statements).catch((error: unknown) => rethrowCause(error, statements));
}
