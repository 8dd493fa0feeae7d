import { type DestinationStream, type Logger, pino } from 'pino';

/** Errors from drivers and SDKs carry the request that caused them, so only these fields are kept. */
function describeError(error: Error & { code?: string }): object {
  // `fetch` says only that it failed, and keeps the reason in its cause.
  const code = error.code ?? (error.cause as { code?: string } | undefined)?.code;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLog(level: 'info' | 'warn', destination: DestinationStream = process.stdout): Logger {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } }, destination);
}
