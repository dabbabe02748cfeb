import type { Device } from './device.ts';

interface FieldWrite {
  recordId: string;
  field: string;
  value: unknown;
  /** The device that may still hold the write unsent. */
  sender?: Device;
}

/** The expected outcome of a run: every accepted edit, in the order of real time. The last write to a field wins. */
export function createClosetModel() {
  const writes: FieldWrite[] = [];

  return {
    pieceIds: new Set<string>(),
    outfitIds: new Set<string>(),
    deletedIds: new Set<string>(),

    recordWrite(recordId: string, fields: object, sender?: Device) {
      for (const [field, value] of Object.entries(fields)) writes.push({ recordId, field, value, sender });
    },

    markDelivered(device: Device) {
      for (const write of writes) if (write.sender === device) write.sender = undefined;
    },

    getFields(recordId: string) {
      const recordWrites = writes.filter((write) => write.recordId === recordId);
      return Object.fromEntries(recordWrites.map(({ field, value }) => [field, value]));
    },

    /** True only if the owner chose public after the last choice of private that is known to have arrived. */
    mayBePublic(recordId: string) {
      const lastWrite = writes.findLast(
        (write) =>
          write.recordId === recordId && write.field === 'visibility' && (write.value === 'public' || !write.sender),
      );
      return lastWrite?.value === 'public';
    },
  };
}
export type ClosetModel = ReturnType<typeof createClosetModel>;
