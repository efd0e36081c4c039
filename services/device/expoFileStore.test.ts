import { File, Paths } from 'expo-file-system';

import { expoFileStore } from './expoFileStore';

const BYTES = Uint8Array.from([1, 2, 3]);

afterEach(() => expoFileStore.deleteDirectory('media'));

test('moves a cache file into a new directory under the document directory', async () => {
  const source = new File(Paths.cache, 'capture.jpg');
  source.write('photo');
  const sourceUri = source.uri;

  await expoFileStore.moveIn(sourceUri, 'media/user/a.jpg');

  expect(await new File('file:///mock/document/media/user/a.jpg').text()).toBe('photo');
  expect(new File(sourceUri).exists).toBe(false);
});

test('replaces a file when it is written again', async () => {
  await expoFileStore.write('media/user/a.jpg', Uint8Array.from([9]));
  await expoFileStore.write('media/user/a.jpg', BYTES);

  expect([...(await new File(await expoFileStore.getUri('media/user/a.jpg')).bytes())]).toEqual([
    1, 2, 3,
  ]);
});

test('has no URI for a missing file', async () => {
  expect(await expoFileStore.getUri('media/user/missing.jpg')).toBeNull();
});

test('describes a file as a React Native form part', async () => {
  expect(await expoFileStore.getFormFile('media/user/a.m4a', 'audio/mp4')).toEqual({
    uri: 'file:///mock/document/media/user/a.m4a',
    name: 'a.m4a',
    type: 'audio/mp4',
  });
});

test('lists the files that remain after a deletion', async () => {
  await expoFileStore.write('media/user/a.jpg', BYTES);
  await expoFileStore.write('media/user/b.jpg', BYTES);

  await expoFileStore.deleteFile('media/user/a.jpg');

  expect(await expoFileStore.listFileNames('media/user')).toEqual(['b.jpg']);
});

test('ignores the deletion of a missing file', async () => {
  await expect(expoFileStore.deleteFile('media/user/missing.jpg')).resolves.toBeUndefined();
});

test("deletes one user's directory and keeps another's", async () => {
  await expoFileStore.write('media/first/a.jpg', BYTES);
  await expoFileStore.write('media/second/b.jpg', BYTES);

  await expoFileStore.deleteDirectory('media/first');

  expect(await expoFileStore.listFileNames('media/first')).toEqual([]);
  expect(await expoFileStore.listFileNames('media/second')).toEqual(['b.jpg']);
});
