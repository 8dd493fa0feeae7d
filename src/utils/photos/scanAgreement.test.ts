import { describe, expect, it } from 'vitest';
import { createScanJudge } from './scanAgreement';

const MILK = { rawValue: '050000463916', format: 'upc_a' };
const STRAY = { rawValue: '036000291452', format: 'upc-a' };
const COUPON = { rawValue: '512345678900', format: 'upc_a' };
const MARKDOWN = { rawValue: ']C19710036000291452001994', format: 'code-128' };
const MILK_SCANNED = { ok: true, value: { barcode: '050000463916', bestByDate: null } };

const verdicts = (...frames) => frames.map(createScanJudge());
const twice = (...codes) => verdicts(codes, codes)[1];

describe('a scan', () => {
  it('counts once two frames agree', () => {
    expect(verdicts([MILK], [MILK])).toEqual([null, MILK_SCANNED]);
  });

  it('ignores one stray frame of another code, before or between', () => {
    expect(verdicts([STRAY], [MILK], [MILK])).toEqual([null, null, MILK_SCANNED]);
    expect(verdicts([MILK], [STRAY], [MILK])).toEqual([null, null, MILK_SCANNED]);
  });

  it('is not put off by frames with nothing in them', () => {
    expect(verdicts([MILK], [], [], [], [MILK]).at(-1)).toEqual(MILK_SCANNED);
  });

  it('does not count one frame twice, or pair a read with a long past one', () => {
    expect(verdicts([MILK, MILK])).toEqual([null]);
    expect(verdicts([STRAY], [MILK], [COUPON], [STRAY])).toEqual([null, null, null, null]);
  });

  it('refuses a coupon as one, unless the item is in the frame too', () => {
    for (const coupon of [COUPON, { format: 'databar_expanded', rawValue: '8110106141416543213500110000' }]) {
      expect(twice(coupon)).toEqual({ ok: false, message: expect.stringContaining('coupon') });
      expect(twice(coupon, MILK)).toEqual(MILK_SCANNED);
    }
  });

  it("takes a markdown sticker only while the pack's own barcode is out of sight", () => {
    expect(twice(MARKDOWN).value.barcode).toBe('9710036000291452001994');
    expect(verdicts([MARKDOWN], [MARKDOWN, MILK], [MARKDOWN], [MILK])).toEqual([null, null, null, MILK_SCANNED]);
  });

  it('prefers the code that holds a date', () => {
    const dated = { format: 'data_matrix', rawValue: '010005000046391615270106' };
    expect(twice(MILK, dated).value).toEqual({ barcode: '050000463916', bestByDate: '2027-01-06' });
  });

  it("reads eight digits by the scanner's symbology", () => {
    const scan = (format) => twice({ rawValue: '01234565', format }).value.barcode;
    expect([scan('upc_e'), scan('ean_8')]).toEqual(['012345000065', '000001234565']);
  });

  it('takes a DataBar with or without its 01', () => {
    for (const rawValue of ['0100050000463916', '00050000463916']) {
      expect(twice({ format: 'gs1-data-bar', rawValue })).toEqual(MILK_SCANNED);
    }
  });

  it.each([
    ['qr-code', MILK.rawValue],
    ['qr_code', 'https://example.com/recipes/01/2027'],
    ['qr', '9710036000291452001994'],
    ['code_128', 'L42 08:15'],
    ['ean-13', undefined],
  ])('passes over a %s of %j in silence', (format, rawValue) => {
    expect(twice({ format, rawValue })).toBeNull();
  });
});
