import type { CalendarDate } from '../../../../src/utils/domain/calendarDate';
import { drawPaper, receiptRows } from '../../../commands/drawn/receiptPicture';

/** The usual receipt of that date, with its time and numbers rubbed off. It is only likely to be that paper. */
export function drawWornPaper(date: CalendarDate): Promise<Buffer> {
  const rows = receiptRows({ date, time: 'TIME' }).filter((row) => !/AUTH|TRANS|VISA/.test(row));
  return drawPaper(rows.map((row) => row.replace('TIME', '')));
}
