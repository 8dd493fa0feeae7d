import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sha256 } from '../../../platform/hash';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { judge } from './guessing';

const step = fc.record({ asker: fc.nat(11), guesser: fc.nat(11), asks: fc.boolean(), pauseMinutes: fc.nat(6) });

test('whatever networks do, at most 100 typed codes could have been right in any 24 hours', () => {
  let most = 0;
  const check = (steps) => {
    const chancesAtMs = [];
    let [atMs, passcodes, recorded] = [0, [], []];
    for (const [serial, { asker, guesser, asks, pauseMinutes }] of steps.entries()) {
      atMs += pauseMinutes * MINUTE_MS;
      const [salt, expiresAt] = [`${serial}`, new Date(atMs + 10 * MINUTE_MS).toISOString()];
      if (asks)
        passcodes.push({ salt, codeHash: sha256(salt + salt), networkHash: `${asker}`, triesAllowed: 5, expiresAt });
      passcodes = passcodes.filter((passcode) => Date.parse(passcode.expiresAt) >= atMs);

      const verdictOn = (code) => judge({ code, networkHash: `${guesser}`, atMs }, passcodes, recorded);
      for (const passcode of passcodes) if (verdictOn(passcode.salt).is === 'right') chancesAtMs.push(atMs);
      recorded = verdictOn('wrong').wrongGuesses ?? recorded;
      most = Math.max(most, chancesAtMs.filter((earlierMs) => atMs - earlierMs < DAY_MS).length);
    }
    expect(most).toBeLessThanOrEqual(100);
  };
  fc.assert(fc.property(fc.array(step, { minLength: 800, maxLength: 800 }), check), { seed: 1, numRuns: 10 });
  expect(most).toBe(100);
});
