import { z } from 'zod';
import type { KeyValueStorage } from '../services/DeviceServices';
import { parseJson } from '../utils/parseJson';
import { splitText } from '../utils/splitText';

/** At most 3 bytes per UTF-16 code unit keeps each storage entry under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

/** Together these keep the index under 1 MB as well. */
const MAX_VALUE_COUNT = 500;
const MAX_KEY_LENGTH = 500;

const indexSchema = z
  .array(
    z.tuple([z.string(), z.object({ length: z.int(), chunkCount: z.int() })]),
  )
  .catch([]);

/** Ordered from the least to the most recently used key. */
type Index = Map<string, { length: number; chunkCount: number }>;

/**
 * Persists JSON values under `prefix`, evicting the least recently used once their serializations
 * exceed `maxTotalLength`. Operations run in call order. A storage failure is logged and acts as a miss.
 */
export class BoundedRepository {
  private index: Index | undefined;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly latestWrites = new Map<string, symbol>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly maxTotalLength: number,
  ) {}

  /** Resolves to undefined when `key` has no readable value. */
  readValue(key: string): Promise<unknown> {
    return this.enqueueOperation(async index => {
      const entry = index.get(key);
      if (!entry) {
        return undefined;
      }
      index.delete(key);
      index.set(key, entry);
      const chunkKeys = this.getChunkKeys(key, entry.chunkCount);
      const chunks = await this.storage.getMany(chunkKeys);
      const text = chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
      return text.length === entry.length ? parseJson(text) : undefined;
    });
  }

  /** A write that a later one supersedes while it waits is skipped. */
  writeValue(key: string, value: unknown): Promise<void> {
    const write = Symbol(key);
    this.latestWrites.set(key, write);
    return this.enqueueOperation(async index => {
      if (this.latestWrites.get(key) === write) {
        this.latestWrites.delete(key);
        await this.storeText(index, key, JSON.stringify(value));
      }
    });
  }

  removeValues(matchesKey: (key: string) => boolean): Promise<void> {
    return this.enqueueOperation(index =>
      this.removeKeys(index, [...index.keys()].filter(matchesKey)),
    );
  }

  /** Cancels queued operations and ignores later ones. Resolves once storage is no longer accessed. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.queue;
  }

  private async storeText(
    index: Index,
    key: string,
    text: string,
  ): Promise<void> {
    if (text.length > this.maxTotalLength / 2 || key.length > MAX_KEY_LENGTH) {
      await this.removeKeys(index, [key]);
      return;
    }
    const chunks = splitText(text, MAX_CHUNK_LENGTH);
    const chunkKeys = this.getChunkKeys(key, chunks.length);
    const surplusChunkKeys = this.getChunkKeys(
      key,
      index.get(key)?.chunkCount,
    ).slice(chunks.length);

    index.delete(key);
    await this.removeKeys(index, this.findKeysToEvict(index, text.length));
    index.set(key, { length: text.length, chunkCount: chunks.length });
    await this.storage.setMany({
      ...Object.fromEntries(
        chunks.map((chunk, chunkIndex) => [chunkKeys[chunkIndex], chunk]),
      ),
      [this.getIndexKey()]: JSON.stringify([...index]),
    });
    if (surplusChunkKeys.length > 0) {
      await this.storage.removeMany(surplusChunkKeys);
    }
  }

  private findKeysToEvict(index: Index, addedLength: number): string[] {
    let totalLength = addedLength;
    const evictedKeys: string[] = [];
    [...index].reverse().forEach(([key, { length }], recencyRank) => {
      totalLength += length;
      if (
        totalLength > this.maxTotalLength ||
        recencyRank + 1 >= MAX_VALUE_COUNT
      ) {
        evictedKeys.push(key);
      }
    });
    return evictedKeys;
  }

  private async removeKeys(index: Index, keys: string[]): Promise<void> {
    const chunkKeys = keys.flatMap(key =>
      this.getChunkKeys(key, index.get(key)?.chunkCount),
    );
    if (chunkKeys.length > 0) {
      keys.forEach(key => index.delete(key));
      await this.storage.removeMany(chunkKeys);
      await this.storage.setItem(
        this.getIndexKey(),
        JSON.stringify([...index]),
      );
    }
  }

  private enqueueOperation<Result>(
    operation: (index: Index) => Promise<Result>,
  ): Promise<Result | undefined> {
    const result = this.queue
      .then(async () =>
        this.isClosed ? undefined : operation(await this.loadIndex()),
      )
      .catch((error: unknown) => {
        console.warn(`Storage access under ${this.prefix} failed.`, error);
        this.index = undefined;
        return undefined;
      });
    this.queue = result;
    return result;
  }

  private async loadIndex(): Promise<Index> {
    this.index ??= new Map(
      indexSchema.parse(
        parseJson(await this.storage.getItem(this.getIndexKey())),
      ),
    );
    return this.index;
  }

  private getIndexKey(): string {
    return `${this.prefix}index`;
  }

  private getChunkKeys(key: string, chunkCount = 0): string[] {
    return Array.from(
      { length: chunkCount },
      (_, chunkIndex) => `${this.prefix}${chunkIndex}/${key}`,
    );
  }
}
