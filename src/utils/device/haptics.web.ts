/** A browser logs an error for a vibration that no tap led to, as when an outbox empties by itself. */
export function feelSuccess(): void {}
