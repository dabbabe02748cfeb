import pg from 'pg';

/**
 * SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
 * 25006 is a write to a read-only server, as during a failover.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006)/;
/** node-postgres reports these failures without an error code. */
const CONNECTION_FAILURE_PATTERN = /^Connection terminated|when trying to connect|is not queryable|^Query read timeout/;
const SOCKET_ERROR_CODES = new Set<unknown>(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT']);
const CONNECT_SYSTEM_CALLS = new Set<unknown>(['connect', 'getaddrinfo']);

/** True when repeating the request later can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  return (
    error instanceof Error &&
    (CONNECTION_FAILURE_PATTERN.test(error.message) ||
      ('code' in error && SOCKET_ERROR_CODES.has(error.code)) ||
      ('syscall' in error && CONNECT_SYSTEM_CALLS.has(error.syscall)))
  );
}

export function isConstraintViolation(error: unknown, ...constraintNames: string[]): boolean {
  return error instanceof pg.DatabaseError && constraintNames.includes(error.constraint ?? '');
}
