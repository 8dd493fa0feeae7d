import { median } from '../../text/geometry';
import type { Page } from '../../text/page';
import { type Row, rowsOf } from '../../text/rows';
import { type Bill, billInRows } from '../bill';
import { type Seam, seamsBetween } from './seams';

/** In heights of a line. Far enough that no row is taken for the neighbour of one in another photo. */
const BETWEEN_PHOTOS = 10_000;

type RowsAt = (lean: number) => Row[];

/** A photo's rows, measured in heights of its lines and from its price column, as those of the other photos are. */
function rowsOfPhoto(page: Page, section: number): RowsAt {
  const boxes = page.boxes.map((box) => ({ ...box, region: { ...box.region, section } }));
  const level = rowsOf({ ...page, boxes });
  const unit = median(level.map(({ height }) => height));
  const rights = level.map(({ right }) => right);
  const column = median(rights.filter((right) => right >= median(rights)));
  const measured = (row: Row): Row => ({
    ...row,
    right: (row.right - column) / unit,
    middle: row.middle / unit + section * BETWEEN_PHOTOS,
    height: row.height / unit,
  });
  const known = new Map([[0, level.map(measured)]]);
  return (lean) => {
    const rows = known.get(lean) ?? rowsOf({ ...page, boxes }, lean).map(measured);
    known.set(lean, rows);
    return rows;
  };
}

function billAcross(photos: RowsAt[], seams: Seam[]): Bill {
  const keptRows = photos.map((rowsAt, at) => rowsAt(0).slice(seams[at - 1]?.start, seams[at]?.end));
  const kept = new Set(keptRows.flat().flatMap(({ boxes }) => boxes));
  return billInRows((lean) =>
    photos.flatMap((rowsAt) => rowsAt(lean)).filter(({ boxes: [first] }) => first && kept.has(first)),
  );
}

/**
 * One bill from the photos of a long receipt, top to bottom, with the rows that two of them show counted once. Where
 * rows repeat, the print cannot tell how far two photos overlap, and the sums decide.
 */
export function joinPages(pages: Page[]): Bill {
  const photos = pages.map(rowsOfPhoto).filter((rowsAt) => rowsAt(0).length > 0);
  const texts = photos.map((rowsAt) => rowsAt(0).map(({ text }) => text));
  const choices = texts.slice(1).map((lower, at) => seamsBetween(texts[at] as string[], lower));
  const likeliest = choices.map(([seam]) => seam as Seam);
  const bill = billAcross(photos, likeliest);
  if (bill.addsUp) return bill;

  for (const [at, [, ...others]] of choices.entries()) {
    for (const seam of others) {
      const other = billAcross(photos, likeliest.with(at, seam));
      if (other.addsUp) return other;
    }
  }
  return bill;
}
