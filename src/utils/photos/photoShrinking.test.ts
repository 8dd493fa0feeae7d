import { describe, expect, it } from 'vitest';
import { encodeWithinAllowance, shrunkSize } from './photoShrinking';

describe('shrinking', () => {
  it('brings a 12 megapixel receipt to 4, and an item photo to 1.5', () => {
    expect(shrunkSize({ width: 3000, height: 4000 }, 'receipt')).toEqual({ width: 1732, height: 2309 });
    expect(shrunkSize({ width: 4000, height: 3000 }, 'detail')).toEqual({ width: 1414, height: 1060 });
  });

  it('leaves a long receipt wide enough to read', () => {
    expect(shrunkSize({ width: 1600, height: 10_000 }, 'receipt')).toEqual({ width: 800, height: 5000 });
  });

  it('never enlarges, and refuses what would still be too long', () => {
    expect(shrunkSize({ width: 880, height: 3272 }, 'receipt')).toEqual({ width: 880, height: 3272 });
    expect(shrunkSize({ width: 1_000, height: 50_000 }, 'receipt').height).toBeLessThan(32_000);
    expect(() => shrunkSize({ width: 1, height: 9_000_000 }, 'detail')).toThrow('32,000 pixels');
  });
});

describe('encoding', () => {
  const qualityFor = async (kind, bytesAtFullQuality) =>
    (await encodeWithinAllowance(kind, async (quality) => ({ quality, size: bytesAtFullQuality * quality }))).quality;

  it('takes the best quality that fits', async () => {
    expect(await qualityFor('receipt', 500_000)).toBe(0.8);
    expect(await qualityFor('detail', 500_000)).toBe(0.5);
  });

  it('goes over the allowance before it makes a photo illegible', async () => {
    expect(await qualityFor('receipt', 9_000_000)).toBe(0.35);
  });
});
