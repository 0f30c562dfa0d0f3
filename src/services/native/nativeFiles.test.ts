import blobUtil, {
  listCacheFileNames,
  sendDownloadRequest,
} from '../../../test/fakes/fakeBlobUtil';
import { saveFile } from './documentDialogs';
import { nativeFiles } from './nativeFiles';
import { deleteAllTemporaryFiles } from './temporaryFiles';

jest.mock('react-native-blob-util', () =>
  require('../../../test/fakes/fakeBlobUtil'),
);
jest.mock('./resizeImage', () => ({}));
jest.mock('./documentDialogs', () => ({ saveFile: jest.fn() }));

const document = {
  fileName: 'café menu.csv',
  mimeType: 'text/csv',
  text: 'Crème brûlée',
};
const download = {
  fileName: 'dishes.csv',
  mimeType: 'text/csv',
  url: 'https://rowpress.example/tables/1/csv',
  headers: { Authorization: 'Bearer token' },
};

let savedTexts: string[];

beforeEach(() => {
  savedTexts = [];
  saveFile.mockImplementation(async file => {
    savedTexts.push(await nativeFiles.readText(file));
    return true;
  });
});

it('passes text to the save dialog', async () => {
  await nativeFiles.saveText(document);

  expect(savedTexts).toEqual(['Crème brûlée']);
});

it('deletes the temporary file when the save dialog fails', async () => {
  saveFile.mockRejectedValue(new Error('No space'));

  await expect(nativeFiles.saveText(document)).rejects.toThrow('No space');

  expect(listCacheFileNames()).toEqual([]);
});

it('saves the body of an authenticated download', async () => {
  sendDownloadRequest.mockResolvedValue({ status: 200, body: 'dish' });

  await nativeFiles.saveDownload(download);

  expect(sendDownloadRequest).toHaveBeenCalledWith(
    'GET',
    download.url,
    download.headers,
  );
  expect(savedTexts).toEqual(['dish']);
});

it('does not save an error response', async () => {
  sendDownloadRequest.mockResolvedValue({ status: 404, body: '{}' });

  await expect(nativeFiles.saveDownload(download)).rejects.toMatchObject({
    status: 404,
    responseText: '{}',
  });

  expect(savedTexts).toEqual([]);
  expect(listCacheFileNames()).toEqual([]);
});

it('deletes a temporary file', async () => {
  await nativeFiles.deleteFile(await nativeFiles.createTextFile(document));

  expect(listCacheFileNames()).toEqual([]);
});

it("never deletes the user's own document", async () => {
  await nativeFiles.deleteFile({ uri: 'content://documents/17' });

  expect(blobUtil.fs.unlink).not.toHaveBeenCalledWith(
    expect.stringContaining('content:'),
  );
});

it('deletes the files that an earlier launch left', async () => {
  await nativeFiles.createTextFile(document);

  await deleteAllTemporaryFiles();

  expect(listCacheFileNames()).toEqual([]);
});

it('reports an interrupted download as a network error', async () => {
  sendDownloadRequest.mockRejectedValueOnce(new Error('Connection reset'));

  await expect(nativeFiles.saveDownload(download)).rejects.toMatchObject({
    code: 'network_error',
  });
});
