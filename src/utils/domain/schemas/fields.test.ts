import { describe, expect, test } from 'vitest';
import { deletionRequestSchema, displayNameField, emailField, verifyRequestSchema } from './account';
import { barcodeField, noteField, storeNameField, typedAmountField } from './fields';
import { payoutAccountRequestSchema } from './payouts';

const bank = payoutAccountRequestSchema.shape;
const address = bank.address.shape;
const messageOf = (field, typed) => field.safeParse(typed).error?.issues.map(({ message }) => message);

describe.each([
  ['a direction override', (text) => `\u202d${text}\u202c`],
  ['an isolate and marks', (text) => `\u2066\u200e${text}\u200f\u2069`],
  ['a byte order mark and a word joiner', (text) => `\ufeff${text[0]}\u2060${text.slice(1)}`],
  ['a soft hyphen and a joiner', (text) => `${text[0]}\u00ad\u200d${text.slice(1)}\u061c`],
])('pasted with %s', (_marks, pasted) => {
  test.each([
    ['a code', verifyRequestSchema.shape.code, '123456'],
    ['an e-mail address', emailField, 'shopper@example.com'],
    ['an account number', bank.accountNumber, '000123456789'],
    ['a routing number', bank.routingNumber, '021000021'],
    ['a state', address.state, 'CA'],
    ['a ZIP code', address.postcode, '95814'],
    ['a barcode', barcodeField, '036000291452'],
    ['an amount', typedAmountField, '4.50'],
    ['a confirmation', deletionRequestSchema.shape.confirm, 'DELETE'],
    ['a name', displayNameField, 'Test Shopper'],
    ['a note', noteField('Add a note.'), 'Too blurred.\nTry again.'],
  ])('%s equals a clean one', (_name, field, text) => {
    expect(field.parse(pasted(text))).toEqual(field.parse(text));
  });
});

test('digits from an Arabic or Persian keypad are digits', () => {
  expect(['٠١٢٣٤٥', '۰۱۲۳۴۵'].map((typed) => bank.accountNumber.parse(typed))).toEqual(['012345', '012345']);
});

describe('a name', () => {
  test('loses what would reverse it or hide text in it', () => {
    expect(storeNameField.parse('Corner \u202etekraM')).toBe('Corner tekraM');
    expect(storeNameField.parse('Lidl\u{e0068}\u{e0069} 🛒\u{e0068}\u{e0069}\u{e007f}')).toBe('Lidl 🛒');
  });

  test.each(['\u3164', '\u2800\u2800', '\u200d\u200c', '\u202e', '\ufe0f', '\u115f\u1160', '\u0301'])(
    'of %j alone is no name',
    (typed) => expect(messageOf(displayNameField, typed)).toEqual(['Enter your name.']),
  );

  test.each([
    ['Persian', 'علی\u200cرضا'],
    ['Sinhala', 'ශ්\u200dරී'],
    ['Malayalam, ending in a joiner', 'രാമന്\u200d'],
    ['Japanese, with a variant', '葛\u{e0100}城'],
    ['Vietnamese', 'Nguyễn'],
    ['emoji', '👩🏽\u200d🍳 ❤\ufe0f\u200d🔥 🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'],
  ])('in %s is kept whole', (_script, name) => expect(displayNameField.parse(name)).toBe(name));
});

describe('the bank form', () => {
  test.each([bank.firstName, bank.lastName, address.street, address.city])('needs words, and no emoji', (field) => {
    expect(messageOf(field, '😀')).toEqual([expect.stringContaining('emoji')]);
    expect(messageOf(field, 'Ann 🇺🇸')).toEqual([expect.stringContaining('emoji')]);
    expect(messageOf(field, '---')).toEqual([expect.stringContaining('letters')]);
    expect(messageOf(field, '')).toEqual([expect.stringContaining('Enter your')]);
    for (const text of ["O'Brien-Núñez Jr.", '李', '12 Elm St #4']) expect(field.parse(text)).toBe(text);
  });

  test.each(['AP', 'ae', 'A.A.', 'APO AP', 'Armed Forces Europe'])('says why %s cannot be the state', (state) => {
    expect(messageOf(address.state, state)).toEqual([expect.stringContaining('military')]);
  });
});
