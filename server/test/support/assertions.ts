import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@hemlore/contract';
import type { Response } from 'supertest';
import { expect } from 'vitest';

/** Asserts the error code and its status, and, when given, the names of the invalid fields. */
export async function expectApiError(
  request: PromiseLike<Response>,
  expectedCode: ErrorCode,
  expectedFieldNames?: string[],
): Promise<Response> {
  const response = await request;
  expect({ status: response.status, code: response.body.error?.code }).toEqual({
    status: ERROR_STATUS_BY_CODE[expectedCode],
    code: expectedCode,
  });
  if (expectedFieldNames) expect(Object.keys(response.body.error.fields).sort()).toEqual(expectedFieldNames.toSorted());
  return response;
}
