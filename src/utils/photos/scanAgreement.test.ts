import { describe, expect, it } from 'vitest';
import { barcodeReads, createScanJudge } from './scanAgreement';

const MILK = { text: '050000463916', symbology: 'upc_a' };
const STRAY = { text: '036000291452', symbology: 'upc_a' };
const COUPON = { text: '512345678900', symbology: 'upc_a' };
const MILK_SCANNED = { ok: true, value: '00050000463916' };

const verdicts = (...frames) => frames.map(createScanJudge());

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
    expect(verdicts([COUPON], [COUPON])[1]).toEqual({ ok: false, message: expect.stringContaining('coupon') });
    expect(verdicts([COUPON, MILK], [COUPON, MILK])[1]).toEqual(MILK_SCANNED);
  });

  it("reads eight digits by the scanner's symbology", () => {
    const scan = (symbology) => verdicts(...Array(2).fill([{ text: '01234565', symbology }]))[1].value;
    expect([scan('upc_e'), scan('ean_8')]).toEqual(['00012345000065', '00000001234565']);
  });
});

it('takes product codes from phone and browser scanners, and drops the rest', () => {
  const found = [
    { format: 'upc-a', rawValue: MILK.text },
    { format: 'upc_a', rawValue: STRAY.text },
    { format: 'qr-code', rawValue: MILK.text },
    { format: 'ean-13', rawValue: undefined },
  ];
  expect(barcodeReads(found)).toEqual([MILK, STRAY]);
});
