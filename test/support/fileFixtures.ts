import type { Directory, FileEntry } from '../../src/api/filesApi';
import { DATABASE_ID } from './appFixtures';

export function buildTextFile(overrides: Partial<FileEntry> = {}): FileEntry {
  return {
    id: 'text-1',
    databaseId: DATABASE_ID,
    path: '/site.css',
    mimeType: 'text/css',
    sizeBytes: 2048,
    storageId: 'storage-1',
    isImage: false,
    isText: true,
    width: null,
    height: null,
    url: 'https://example.com/content',
    thumbnailUrl: null,
    createdAt: '2027-01-01T09:00:00Z',
    updatedAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<FileEntry> = {}): FileEntry {
  return buildTextFile({
    id: 'photo-1',
    path: '/tea.jpg',
    mimeType: 'image/jpeg',
    isImage: true,
    isText: false,
    width: 400,
    height: 300,
    thumbnailUrl: 'https://example.com/thumbnail',
    ...overrides,
  });
}

export function buildDirectory(path: string): Directory {
  return {
    id: `directory${path.replaceAll('/', '-')}`,
    databaseId: DATABASE_ID,
    path,
  };
}
