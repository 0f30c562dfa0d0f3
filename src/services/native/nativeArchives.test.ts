import { readdirSync, writeFileSync } from 'node:fs';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { listCacheFileNames } from '../../../test/fakes/fakeBlobUtil';
import { nativeArchives } from './nativeArchives';

jest.mock('react-native-blob-util', () =>
  require('../../../test/fakes/fakeBlobUtil'),
);
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const archive = { uri: 'file:///cache/price%20list.zip' };

function mockUnpackedText(text: string) {
  unzip.mockImplementation(async (_source, directory) =>
    writeFileSync(`${directory}/index.html`, text),
  );
}

beforeEach(() => {
  listContents.mockResolvedValue([
    { path: 'images/', size: 0, isDirectory: true },
    { path: 'index.html', size: 4, isDirectory: false },
  ]);
});

it('lists files but not directories', async () => {
  expect(await nativeArchives.listEntries(archive)).toEqual([
    { path: 'index.html', sizeBytes: 4 },
  ]);
});

it('gives the library a decoded path', async () => {
  await nativeArchives.listEntries(archive);

  expect(listContents).toHaveBeenCalledWith('/cache/price list.zip');
});

it('reads entries and leaves no unpacked file', async () => {
  mockUnpackedText('<hr>');

  expect(await nativeArchives.readTextEntries(archive, ['index.html'])).toEqual(
    ['<hr>'],
  );
  expect(listCacheFileNames()).toEqual([]);
});

it('refuses an entry that is larger than it declares', async () => {
  mockUnpackedText('<hr><hr>');

  await expect(
    nativeArchives.readTextEntries(archive, ['index.html']),
  ).rejects.toThrow('Entry index.html has 8 bytes but declares 4.');
});

it('packs the given files and keeps only the archive', async () => {
  let packedNames;
  zip.mockImplementation(async (directory, path) => {
    packedNames = readdirSync(directory);
    writeFileSync(path, 'zip');
  });

  await nativeArchives.createArchive('menu.zip', {
    'index.html': '<hr>',
    'style.css': '',
  });

  expect(packedNames).toEqual(['index.html', 'style.css']);
  expect(listCacheFileNames()).toEqual(['menu.zip']);
});
