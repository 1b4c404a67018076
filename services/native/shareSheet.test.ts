import Share from 'react-native-share';

import {resetBlobUtil, storedFiles} from '../../test/fakes/fakeBlobUtil';
import {fileStore} from './fileStore';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock(
  'react-native-blob-util',
  () => require('../../test/fakes/fakeBlobUtil').fakeBlobUtil,
);

const PHOTO = {directory: 'documents', name: 'photo.jpg'};

beforeEach(async () => {
  resetBlobUtil();
  await fileStore.writeText(PHOTO, 'jpeg');
});

test('shares a cached copy of an unsent photo, also a second time', async () => {
  await shareSheet.shareFiles([PHOTO]);
  await shareSheet.shareFiles([PHOTO]);

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///cache/trenchlog/photo.jpg'],
    failOnCancel: false,
  });
});

test('keeps the unsent photo after sharing it', async () => {
  await shareSheet.shareFiles([PHOTO]);

  expect(storedFiles.get('/documents/trenchlog/photo.jpg')).toBe('jpeg');
});
