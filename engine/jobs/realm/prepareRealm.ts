import { freezeBuiltIns } from './freezeBuiltIns';
import { installIntlDefaults } from './intlDefaults';
import { removeNonStandardGlobals } from './standardGlobals';
import { installUtcDate } from './utcDate';

/**
 * Irreversibly turns the current JavaScript realm into the one that jobs run in, which behaves the
 * same on every phone and on the server. A host keeps its own references to what it needs first.
 */
export function prepareRealm(): void {
  removeNonStandardGlobals();
  installUtcDate();
  installIntlDefaults();
  freezeBuiltIns();
}
