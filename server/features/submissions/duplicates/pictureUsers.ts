import { type SqlBool, sql } from 'kysely';
import { prepared } from '../../../platform/database/prepared';
import type { Db, Row } from '../../../platform/database/tables';
import { allOf, packList, unpackList, type Values } from '../../../platform/database/valueLists';
import type { Picture } from '../../reading/fingerprint/paper';
import { receiptKeysIn } from '../storedSubmissions';
import { hashesOf, pictureKey } from './approvedKeys';
import {
  approvedUnder,
  claimsShowing,
  closest,
  distinct,
  FEW,
  lookUp,
  type PackedPictures,
  packPictures,
  uploadsOf,
} from './searches';

const MOST_PICTURE_USERS = 10;
const ITEM_PHOTO_COLUMNS = ['photoKey', 'datePhotoKey', 'shelfieUpcPhotoKey'];

export type UsedPicture = Picture & Pick<Row<'photos'>, 'userId'> & { isReceipt: boolean };
export type PictureUser = Pick<Row<'submissions'>, 'id' | 'status'> & { pictures: UsedPicture[] };

type Search = { exceptId: string; photoKeys: string; all: PackedPictures; labels: PackedPictures; keys: string };

const selectRepeated = prepared((db, { keys, ownUses }: { keys: string; ownUses: number }) => {
  const hasCopyBy = (hash: string) => sql`(select 1 from photos as other
    where other.${sql.id(hash)} = photos.${sql.id(hash)} and other.key <> photos.key limit 1) is not null`;
  return db
    .selectFrom('photos')
    .select('key')
    .where(sql<SqlBool>`key in (${unpackList(db, keys, 'text')})`)
    .where(sql<SqlBool>`("useCount" > ${ownUses} or ${hasCopyBy('imageHash')} or ${hasCopyBy('pictureHash')})`);
});

/** Those of a submission's photos that have another use or another upload. Most have neither, and need no search. */
export async function findRepeatedKeys(db: Db, status: PictureUser['status'], keys: string[]): Promise<Set<string>> {
  const rows = await selectRepeated(db, { keys: packList(db, keys), ownUses: status === 'deleted' ? 0 : 1 });
  return new Set(rows.map(({ key }) => key));
}

function userIds(db: Db, { exceptId, photoKeys, all, labels, keys }: Search): Values {
  const copies = allOf(
    unpackList(db, photoKeys, 'text'),
    lookUp(db, unpackList(db, all.imageHashes, 'text'), 'photos', 'imageHash', 'key'),
    lookUp(db, unpackList(db, all.pictureHashes, 'text'), 'photos', 'pictureHash', 'key'),
  );
  const ids = allOf(
    approvedUnder(db, keys),
    ...ITEM_PHOTO_COLUMNS.map((column) => lookUp(db, sql`select value from copies`, 'items', column, 'submissionId')),
    claimsShowing(db, sql`select value from labels`, 'imageHash'),
  );
  return sql`with copies as (${distinct(copies)}), labels as (${uploadsOf(db, labels)})
    ${closest(ids, exceptId, { approved: 1, pending: 2 }, MOST_PICTURE_USERS)}`;
}

const selectUsers = prepared((db, search: Search) =>
  db
    .selectFrom('submissions')
    .select(['id', 'status', 'receiptPhotoKey', 'morePhotoKeys'])
    .select(
      sql<string>`(select string_agg(concat_ws(' ', ${sql.join(ITEM_PHOTO_COLUMNS.map((name) => sql.id(name)))}), ' ')
        from items where "submissionId" = submissions.id)`.as('itemPhotoKeys'),
    )
    .where(sql<SqlBool>`id in (${userIds(db, search)})`)
    .orderBy('status')
    .orderBy('id'),
);

const selectPictures = prepared((db, { keys }: { keys: string }) =>
  db
    .selectFrom('photos')
    .select(['key', 'userId', 'imageHash', 'pictureHash', 'fingerprint'])
    .where(sql<SqlBool>`key in (${unpackList(db, keys, 'text')})`),
);

/** A few other standing submissions that have one of these pictures, where it is an item's in either. Approved first. */
export async function findPictureUsers(db: Db, exceptId: string, own: UsedPicture[]): Promise<PictureUser[]> {
  const labels = own.filter(({ isReceipt }) => !isReceipt);
  const users = await selectUsers(db, {
    exceptId,
    photoKeys: packList(
      db,
      own.map(({ key }) => key),
    ),
    all: packPictures(db, own),
    labels: packPictures(db, labels),
    keys: packList(db, [
      ...hashesOf(own).map((hash) => pictureKey(hash, false)),
      ...hashesOf(labels).map((hash) => pictureKey(hash, true)),
    ]),
  });
  if (users.length === 0) return [];

  const keys = users.flatMap((user) => [...receiptKeysIn(user), ...user.itemPhotoKeys.split(' ')]);
  const photos = new Map((await selectPictures(db, { keys: packList(db, keys) })).map((photo) => [photo.key, photo]));
  const used = (some: string[], isReceipt: boolean): UsedPicture[] =>
    some.flatMap((key) => photos.get(key) ?? []).map((photo) => ({ ...photo, isReceipt }));
  return users.map(({ id, status, itemPhotoKeys, ...receipt }) => ({
    id,
    status,
    pictures: [...used(itemPhotoKeys.split(' '), false), ...used(receiptKeysIn(receipt), true)],
  }));
}

const selectFlooded = prepared((db, { hashes }: { hashes: string }) =>
  db
    .selectFrom(sql<{ value: string }>`(${unpackList(db, hashes, 'text')})`.as('sought'))
    .select('value')
    .where(
      sql<SqlBool>`(select 1 from photos where "pictureHash" = sought.value limit 1 offset ${sql.lit(FEW)}) is not null`,
    )
    .limit(sql.lit(1)),
);

/** One of these that has more copies than a search looks at, so that a pending use of it may have been missed. */
export async function findFlooded(db: Db, pictures: Picture[]): Promise<Picture | undefined> {
  const [flooded] = await selectFlooded(db, { hashes: packPictures(db, pictures).pictureHashes });
  return flooded && pictures.find(({ pictureHash }) => pictureHash === flooded.value);
}
