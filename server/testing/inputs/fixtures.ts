import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

export const BANK_DETAILS = {
  firstName: 'Test',
  lastName: 'Shopper',
  routingNumber: '021000021',
  accountNumber: '9876543210123',
  accountType: 'checking',
  address: { street: '1 Main Street', city: 'Sacramento', state: 'CA', postcode: '95814' },
};

/** A small photo whose bytes no other has. */
export function uniquePhoto(): Promise<Buffer> {
  return sharp(randomBytes(8 * 8 * 3), { raw: { width: 8, height: 8, channels: 3 } })
    .png()
    .toBuffer();
}

export function photoForm(bytes: Uint8Array, fileName = 'photo.jpg'): FormData {
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(bytes)]), fileName);
  return form;
}

/** A valid UPC-A for each number. */
export function upcNumber(serial: number): string {
  const digits = `036${String(serial).padStart(8, '0')}`;
  const sum = [...digits].reduce((total, digit, place) => total + Number(digit) * (place % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}
