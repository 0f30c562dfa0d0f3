import { Buffer } from 'node:buffer';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { BoundedRepository } from './BoundedRepository';

let storage: FakeStorage;

beforeEach(() => {
  storage = new FakeStorage();
});

function createRepository(maxTotalLength = 10_000_000) {
  return new BoundedRepository(storage, 'cache/', maxTotalLength);
}

it('reads a value that an earlier instance wrote in several chunks', async () => {
  const text = 'abc'.repeat(400_000);
  await createRepository().writeValue('rows', text);

  expect(await createRepository().readValue('rows')).toBe(text);
});

it('keeps each storage entry under 1 MB', async () => {
  await createRepository().writeValue('rows', '茶'.repeat(1_000_000));

  const byteCounts = [...storage.entries.values()].map(entry =>
    Buffer.byteLength(entry),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('does not split a surrogate pair between entries', async () => {
  await createRepository().writeValue('rows', '🍵'.repeat(200_000));

  const malformedEntries = [...storage.entries.values()].filter(
    entry => Buffer.from(entry).toString() !== entry,
  );
  expect(malformedEntries).toHaveLength(0);
});

it('evicts the least recently used value at the bound', async () => {
  const repository = createRepository(100);
  const text = 'x'.repeat(40);
  await repository.writeValue('first', text);
  await repository.writeValue('second', text);
  await repository.readValue('first');

  await repository.writeValue('third', text);

  expect([...storage.entries.keys()].sort()).toEqual([
    'cache/0/first',
    'cache/0/third',
    'cache/index',
  ]);
});

it('drops the previous value when its replacement is too large to store', async () => {
  const repository = createRepository(100);
  await repository.writeValue('rows', 'small');

  await repository.writeValue('rows', 'x'.repeat(200));

  expect(await repository.readValue('rows')).toBeUndefined();
});

it('removes surplus chunks when a value shrinks', async () => {
  const repository = createRepository();
  await repository.writeValue('rows', 'x'.repeat(700_000));

  await repository.writeValue('rows', 'small');

  expect([...storage.entries.keys()].sort()).toEqual([
    'cache/0/rows',
    'cache/index',
  ]);
});

it.each(['cache/1/rows', 'cache/index'])(
  'treats a value as missing when %s is corrupt',
  async key => {
    await createRepository().writeValue('rows', 'x'.repeat(700_000));

    storage.entries.set(key, 'xx');

    expect(await createRepository().readValue('rows')).toBeUndefined();
  },
);

it('keeps the previous value when storage refuses a write', async () => {
  const repository = createRepository();
  await repository.writeValue('rows', 'previous');
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await repository.writeValue('rows', 'new');

  expect(await repository.readValue('rows')).toBe('previous');
});

it('keeps a value that is written again after a queued removal', async () => {
  const repository = createRepository();

  repository.writeValue('query', 'SELECT 1');
  repository.removeValues(() => true);
  repository.writeValue('query', 'SELECT 1');

  expect(await repository.readValue('query')).toBe('SELECT 1');
});
