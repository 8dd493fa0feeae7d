import { type DestinationStream, type Logger, pino } from 'pino';

/** Errors from drivers and SDKs carry the request that caused them, so only these fields are kept. */
function describeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLog(level: 'info' | 'warn', destination: DestinationStream = process.stdout): Logger {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } }, destination);
}
