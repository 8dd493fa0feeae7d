import { domainToASCII, domainToUnicode } from 'node:url';
import { expect, test } from 'vitest';
import { emailField } from '../schemas/account';
import { withReadableDomain } from './mailDomain';

test.each([
  'piñata.example',
  'pin\u0303ata.example',
  'PIÑATA.EXAMPLE',
  'XN--PIATA-PTA.example',
  'correo.año-nuevo-ñandú.example',
  'straße.example',
  'ΟΔΟΣ.example',
  'οδός.example',
  'İzmir.example',
  'col·legi.example',
  'пример.рф',
  '例え。テスト',
  '𠮷野家.example',
  'उदाहरण.भारत',
  'مثال.مصر',
  'ｅｘａｍｐｌｅ.com',
  'ex\u0430mple.com',
])('%s is stored and shown as Node spells it', (domain) => {
  const stored = emailField.parse(`Ana@${domain}`);
  expect(stored).toBe(`ana@${domainToASCII(domain)}`);
  expect(withReadableDomain(stored)).toBe(`ana@${domainToUnicode(domain)}`);
});

test.each([
  'añа@example.com',
  'ana@good.example＠evil.example',
  'ana@evil.example／good.example',
  'ana@\u0303pinata.example',
  'ana@piñata-.example',
  'ana@xn--piñata.example',
  'ana@piñata',
  'ana@🍞.example',
  `ana@${'ñ'.repeat(60)}.example`,
])('%s is refused', (typed) => {
  expect(emailField.safeParse(typed).success).toBe(false);
});

test.each(['xn--a', 'xn--pinata-yxd', `xn--${'9'.repeat(50)}a`])(
  '%s is no accented name, and is shown as it is',
  (label) => {
    expect(withReadableDomain(`ana@${label}.example`)).toBe(`ana@${label}.example`);
  },
);
