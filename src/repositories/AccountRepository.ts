import type { KeyValueStorage } from '../services/DeviceServices';
import { BoundedRepository } from './BoundedRepository';

const ACCOUNTS_PREFIX = 'accounts/';

/** Increment a version when a stored shape changes. Data of other versions is removed at start-up. */
const CACHE_VERSION = 1;
const DRAFTS_VERSION = 1;

const MAX_CACHE_LENGTH = 24_000_000;
const MAX_DRAFTS_LENGTH = 12_000_000;

/** Everything that the device stores for one account. Drafts have their own bound, so cached data never evicts them. */
export class AccountRepository {
  readonly cache: BoundedRepository;
  readonly drafts: BoundedRepository;
  private readonly currentPrefixes: string[];

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    const cachePrefix = `${ACCOUNTS_PREFIX}${userId}/cache/v${CACHE_VERSION}/`;
    const draftsPrefix = `${ACCOUNTS_PREFIX}${userId}/drafts/v${DRAFTS_VERSION}/`;
    this.currentPrefixes = [cachePrefix, draftsPrefix];
    this.cache = new BoundedRepository(storage, cachePrefix, MAX_CACHE_LENGTH);
    this.drafts = new BoundedRepository(
      storage,
      draftsPrefix,
      MAX_DRAFTS_LENGTH,
    );
  }

  /** Removes the data of other accounts and other versions. */
  removeObsoleteData(): Promise<void> {
    return this.removeEntries(
      key => key.startsWith(ACCOUNTS_PREFIX) && !this.isCurrentKey(key),
    );
  }

  /** Removes this account's data. Writes that arrive afterwards are ignored. */
  async eraseData(): Promise<void> {
    await Promise.all([this.cache.close(), this.drafts.close()]);
    await this.removeEntries(key => this.isCurrentKey(key));
  }

  private isCurrentKey(key: string): boolean {
    return this.currentPrefixes.some(prefix => key.startsWith(prefix));
  }

  private async removeEntries(
    matchesKey: (key: string) => boolean,
  ): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(keys.filter(matchesKey));
  }
}
