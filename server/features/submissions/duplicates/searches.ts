import { sql } from 'kysely';
import type { Db, Row } from '../../../platform/database/tables';
import { allOf, fewOfEach, packList, unpackList, type Values } from '../../../platform/database/valueLists';
import type { Picture } from '../../reading/fingerprint/paper';
import { isStanding } from '../storedSubmissions';

// The steps that searches for twins and for reused photos share. Each reads a few entries of one index, and no more.

/** More than honest retakes and corrections put under one key or picture. */
export const FEW = 12;

export type PackedPictures = { imageHashes: string; pictureHashes: string };

export function packPictures(db: Db, pictures: Pick<Picture, 'imageHash' | 'pictureHash'>[]): PackedPictures {
  const imageHashes = pictures.map(({ imageHash }) => imageHash);
  const pictureHashes = pictures.flatMap(({ pictureHash }) => pictureHash ?? []);
  return { imageHashes: packList(db, imageHashes), pictureHashes: packList(db, pictureHashes) };
}

/** The column `wanted` of a few rows for each of `values` in the column `by`, which an index has to begin with. */
export function lookUp(db: Db, values: Values, table: string, by: string, wanted: string): Values {
  const rows = sql<{ value: unknown }>`select ${sql.id(wanted)} as value from ${sql.id(table)}
    where ${sql.id(by)} = sought.value`;
  return fewOfEach(db, values, FEW, rows);
}

export function distinct(values: Values): Values {
  return sql`select distinct value from (${values}) as repeated`;
}

export function approvedUnder(db: Db, packedKeys: string): Values {
  return lookUp(db, unpackList(db, packedKeys, 'bigint'), 'approvedKeys', 'key', 'submissionId');
}

/** The hashes of these uploads, and of others that came to the same pictures. */
export function uploadsOf(db: Db, { imageHashes, pictureHashes }: PackedPictures): Values {
  const others = lookUp(db, unpackList(db, pictureHashes, 'text'), 'photos', 'pictureHash', 'imageHash');
  return distinct(allOf(unpackList(db, imageHashes, 'text'), others));
}

/** Ids of claims that have one of these among their receipt's photos. A first photo counts while its claim stands. */
export function claimsShowing(db: Db, hashes: Values, hash: 'imageHash' | 'pictureHash'): Values {
  const first = sql<{ value: string }>`select id as value from submissions
    where ${sql.id(hash === 'imageHash' ? 'receiptHash' : hash)} = sought.value and ${isStanding}`;
  return allOf(fewOfEach(db, hashes, 1, first), lookUp(db, hashes, 'laterSections', hash, 'submissionId'));
}

type Ranks = Partial<Record<Row<'submissions'>['status'], number>>;

/** Those of `ids` whose status has a rank: the lowest rank first, and then the most often found. */
export function closest(ids: Values, exceptId: string, ranks: Ranks, most: number): Values {
  const cases = Object.entries(ranks).map(([status, rank]) => sql`when ${sql.lit(status)} then ${sql.lit(rank)}`);
  return sql`select value from (
    select value, count(*) as hits,
      (select case status ${sql.join(cases, sql` `)} end from submissions where id = hit.value) as place
    from (${ids}) as hit where value <> ${exceptId} group by value
  ) as counted where place is not null order by place, hits desc, value limit ${sql.lit(most)}`;
}
