const BATCH_SIZE = 50;

/** The UTF-8 JSON of a `Value`. An endpoint handler may return it in place of the value. */
export class SerializedJson<Value> {
  /** Makes instances with different `Value` types incompatible. */
  declare private readonly value: Value;
  readonly content: Buffer;

  constructor(content: Buffer) {
    this.content = content;
  }
}

/**
 * Serializes the `items` of a response in batches as they are added. A long list then never occupies the JavaScript
 * heap, where each garbage collection would copy it.
 */
export function createListSerializer<Item>() {
  const chunks = [Buffer.from('{"items":[')];
  let batch: Item[] = [];

  function flushBatch(suffix: string): void {
    chunks.push(Buffer.from(JSON.stringify(batch)).subarray(1, -1), Buffer.from(suffix));
    batch = [];
  }

  return {
    addItem(item: Item): void {
      if (batch.length === BATCH_SIZE) flushBatch(',');
      batch.push(item);
    },

    /** Completes the response with its other `fields`. */
    finishList<Fields extends { nextCursor: string | null }>(fields: Fields) {
      flushBatch(`],${JSON.stringify(fields).slice(1)}`);
      return new SerializedJson<{ items: Item[] } & Fields>(Buffer.concat(chunks));
    },
  };
}
