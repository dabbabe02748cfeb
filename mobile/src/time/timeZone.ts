import { accountChangesSchema } from '@hemlore/contract';

/** Returns `undefined` when the device reports a time zone that the server would reject. */
export function getDeviceTimeZone(): string | undefined {
  return accountChangesSchema.shape.timeZone.safeParse(Intl.DateTimeFormat().resolvedOptions().timeZone).data;
}
