import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_PATTERN = /[\w.+'%=-]{1,254}@[\w-]+\.[\w.-]+/g;

export function redactEmails(text: string): string {
  return text.replace(EMAIL_PATTERN, '[email]');
}

/** Keeps a fixed set of properties, because PostgreSQL and SMTP errors carry row values and recipients in others. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: redactEmails(String(error)) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: redactEmails(error.message),
    stack: error.stack && redactEmails(error.stack),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

function ignoreWriteError(): void {}

/**
 * Returns standard output, on which a failed write loses its line without ending the process. pino's default
 * destination would block the exit forever, retrying its flush to a closed or full pipe.
 */
function getStandardOutput(): DestinationStream {
  return process.stdout.off('error', ignoreWriteError).on('error', ignoreWriteError);
}

/** Callers log an error under the key `err`. */
export function createLogger(level: string, destination = getStandardOutput()): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
