import type { Database } from '../../src/api/databasesApi';

export const DATABASE_ID = 'database-1';
export const SESSION_TOKEN = 'session-token';

export const USER = {
  id: 'user-1',
  email: 'owner@example.com',
  displayName: 'Owner',
  createdAt: '2027-01-01T09:00:00Z',
};

export function buildDatabase(overrides: Partial<Database> = {}): Database {
  return {
    id: DATABASE_ID,
    ownerId: USER.id,
    name: 'Shop',
    description: '',
    plan: 'free',
    role: 'owner',
    timeZone: 'UTC',
    locale: 'en-US',
    revision: 1,
    tableCount: 0,
    rowCount: 0,
    storageBytes: 0,
    limits: {
      tableCount: 20,
      rowCount: 10_000,
      storageBytes: 50 * 1024 * 1024,
      fileBytes: 5 * 1024 * 1024,
    },
    createdAt: '2027-01-01T09:00:00Z',
    updatedAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}
