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

/** Callers log an error under the key `err`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
