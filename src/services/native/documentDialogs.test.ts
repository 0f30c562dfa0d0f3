import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {
  listCacheFileNames,
  writeCacheFile,
} from '../../../test/fakes/fakeBlobUtil';
import { pickDocuments, saveFile } from './documentDialogs';

jest.mock('react-native-blob-util', () =>
  require('../../../test/fakes/fakeBlobUtil'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CONTENT_URI = 'content://documents/17';

async function selectDocument(properties = {}) {
  const localUri = await writeCacheFile('copy/document', 'dish\nTea');
  pick.mockResolvedValue([
    {
      uri: CONTENT_URI,
      name: 'menu.csv',
      type: 'text/csv',
      size: 8,
      ...properties,
    },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);
}

describe('pickDocuments', () => {
  it('turns a content:// document into a readable file URI', async () => {
    await selectDocument({ name: 'café #1 100%.csv' });

    const [file] = await pickDocuments();

    expect(file.name).toBe('café #1 100%.csv');
    expect(readFileSync(fileURLToPath(file.uri), 'utf8')).toBe('dish\nTea');
  });

  it('keeps only one copy', async () => {
    await selectDocument();

    await pickDocuments();

    expect(listCacheFileNames()).toEqual(['menu.csv']);
  });

  it('measures a document whose provider reports no size', async () => {
    await selectDocument({ size: null });

    expect(await pickDocuments()).toMatchObject([{ sizeBytes: 8 }]);
  });

  it('removes path separators from the name', async () => {
    await selectDocument({ name: '../menu.csv' });

    expect(await pickDocuments()).toMatchObject([{ name: '.._menu.csv' }]);
  });

  it('returns a very large document without copying it', async () => {
    await selectDocument({ size: 2e9 });

    expect(await pickDocuments()).toMatchObject([
      { uri: CONTENT_URI, sizeBytes: 2e9 },
    ]);
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'returns no file for %s',
    async code => {
      pick.mockRejectedValue({ code });

      expect(await pickDocuments()).toEqual([]);
    },
  );

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    await selectDocument();
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);

    await expect(pickDocuments()).rejects.toMatchObject({
      code: 'file_unreadable',
    });
  });
});

describe('saveFile', () => {
  const file = {
    uri: 'file:///menu.csv',
    name: 'menu.csv',
    mimeType: 'text/csv',
    sizeBytes: 8,
  };

  it('returns true once the document is written', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await saveFile(file)).toBe(true);
  });

  it('returns false when the dialog is cancelled', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveFile(file)).toBe(false);
  });

  it('rejects when the dialog resolves with a write error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space' }]);

    await expect(saveFile(file)).rejects.toMatchObject({ code: 'save_failed' });
  });
});
