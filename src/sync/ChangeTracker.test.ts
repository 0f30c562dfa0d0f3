import { ChangeTracker } from './ChangeTracker';

/** Returns the keys that `event` outdates after the socket became ready at revision 5. */
function getOutdatedKeys(event) {
  const onOutdated = jest.fn();
  const tracker = new ChangeTracker(onOutdated);
  tracker.handleEvent({ type: 'ready', revisions: { shop: 5 } });
  onOutdated.mockClear();
  tracker.handleEvent(event);
  return onOutdated.mock.calls.map(([key]) => key.join('/'));
}

it('outdates rows and row counts when a row changes', () => {
  expect(
    getOutdatedKeys({ type: 'row.changed', databaseId: 'shop', revision: 6 }),
  ).toEqual(['shop/rows', 'shop/tables', 'account/databases']);
});

it('outdates the list of a changed object', () => {
  expect(
    getOutdatedKeys({
      type: 'object.changed',
      objectType: 'query',
      databaseId: 'shop',
      revision: 6,
    }),
  ).toContain('shop/queries');
});

it('outdates the whole database when an event skips a revision', () => {
  expect(
    getOutdatedKeys({ type: 'row.changed', databaseId: 'shop', revision: 8 }),
  ).toContain('shop');
});

it.each(['ready', 'pong'])(
  'outdates the whole database when %s reports a later revision',
  type => {
    expect(getOutdatedKeys({ type, revisions: { shop: 6 } })).toContain('shop');
  },
);

it('outdates nothing when a pong reports the known revision', () => {
  expect(getOutdatedKeys({ type: 'pong', revisions: { shop: 5 } })).toEqual([]);
});

it('outdates the account when a pong lacks a database', () => {
  expect(getOutdatedKeys({ type: 'pong', revisions: {} })).toEqual(['account']);
});
