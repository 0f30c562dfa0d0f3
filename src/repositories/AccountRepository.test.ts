import { FakeStorage } from '../../test/fakes/FakeStorage';
import { AccountRepository } from './AccountRepository';

it('removes the data of other accounts and versions', async () => {
  const storage = new FakeStorage();
  await storage.setMany({
    'accounts/other/cache/v1/index': '[]',
    'accounts/user/cache/v0/index': '[]',
    'accounts/user/cache/v1/index': '[]',
    session: '{}',
  });

  await new AccountRepository(storage, 'user').removeObsoleteData();

  expect(await storage.getAllKeys()).toEqual([
    'accounts/user/cache/v1/index',
    'session',
  ]);
});

it('ignores a write that arrives after the data was erased', async () => {
  const storage = new FakeStorage();
  const repository = new AccountRepository(storage, 'user');
  await repository.drafts.writeValue('query', 'SELECT 1');

  await repository.eraseData();
  await repository.cache.writeValue('rows', []);

  expect(await storage.getAllKeys()).toEqual([]);
});
