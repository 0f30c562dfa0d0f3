import { serializeKey, type ResourceKey } from '../api/Resource';
import type { BoundedRepository } from '../repositories/BoundedRepository';

const WRITE_DELAY_MS = 400;

/** Unsaved editor content. Writes are delayed, so that typing does not write on each keystroke. */
export class DraftCache {
  private readonly pendingDrafts = new Map<string, unknown>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly repository: BoundedRepository) {}

  readDraft(key: ResourceKey): Promise<unknown> {
    this.flushDrafts();
    return this.repository.readValue(serializeKey(key));
  }

  saveDraft(key: ResourceKey, draft: unknown): void {
    this.pendingDrafts.set(serializeKey(key), draft);
    this.timer ??= setTimeout(() => this.flushDrafts(), WRITE_DELAY_MS);
  }

  removeDrafts(matchesKey: (serializedKey: string) => boolean): void {
    [...this.pendingDrafts.keys()]
      .filter(matchesKey)
      .forEach(key => this.pendingDrafts.delete(key));
    this.repository.removeValues(matchesKey);
  }

  flushDrafts(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.pendingDrafts.forEach((draft, key) =>
      this.repository.writeValue(key, draft),
    );
    this.pendingDrafts.clear();
  }
}
