import isDeepEqual from 'fast-deep-equal';
import type { Catalog } from '../protocol/schema';
import type { StatementParameters } from '../protocol/statements';
import type { StatementPlan } from './planner/planNodes';

const MAX_PLAN_COUNT = 100;
const MAX_KEY_LENGTH = 20_000;

/** Keeps the most recently used plans for one catalog. It holds no rows and no results. */
export class PlanCache {
  private catalog: Catalog | null = null;
  private readonly plansByKey = new Map<string, StatementPlan>();

  getOrCreatePlan(
    catalog: Catalog,
    sql: string,
    parameters: StatementParameters,
    createPlan: () => StatementPlan,
  ): StatementPlan {
    if (!isDeepEqual(catalog, this.catalog)) {
      this.plansByKey.clear();
    }
    this.catalog = catalog;

    const key = JSON.stringify(parameters) + sql;
    const plan = this.plansByKey.get(key) ?? createPlan();
    if (key.length <= MAX_KEY_LENGTH) {
      // A Map iterates in insertion order, so the first key is the least recently used.
      this.plansByKey.delete(key);
      this.plansByKey.set(key, plan);
    }
    if (this.plansByKey.size > MAX_PLAN_COUNT) {
      const [oldestKey] = this.plansByKey.keys();
      this.plansByKey.delete(oldestKey);
    }
    return plan;
  }
}
