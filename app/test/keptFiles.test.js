import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from 'expo-file-system';
import { keepFile, keptFiles } from '../device/files/files';
import { createStorage } from '../sync/core/storage';
import { keyName, uploadAhead } from '../sync/core/uploads';
import { GRACE_MS, sweepStrayFiles } from '../sync/core/uploadSweep';

const ana = createStorage('https://one.example|ana');
const ben = createStorage('https://two.example|ben');
const photo = () => keepFile(disk.writeToCache('picture', 'jpg').uri, 'jpg');

let now;

function sweepAfter(ms) {
  now += ms;
  return sweepStrayFiles();
}

beforeEach(async () => {
  now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  await AsyncStorage.clear();
});

afterEach(() => Date.now.mockRestore());

test('an abandoned photo goes after a day; what any account has stored stays', async () => {
  const [abandoned, ...named] = [await photo(), await photo(), await photo(), await photo()];
  await ana.set(keyName(abandoned), 'key-on-the-server');
  await ana.set('proofDraft:task', { photos: [{ file: named[0] }] });
  await ben.set('action:1', { kind: 'proof', payload: { signatureFile: named[1] } });
  await ben.set('message-draft:thread', { file: named[2] });

  await sweepAfter(0);
  await sweepAfter(GRACE_MS - 1);
  expect(await keptFiles()).toContain(abandoned);

  await sweepAfter(1);
  expect((await keptFiles()).sort()).toEqual(named.sort());
  expect(await ana.get(keyName(abandoned))).toBeNull();
});

test('a photo that a sweep found in an open form is safe once the form is sent', async () => {
  const file = await photo();
  await sweepAfter(0);
  await ana.set('action:1', { kind: 'fail', payload: { photos: [{ file }] } });
  await sweepAfter(GRACE_MS);

  await ana.remove('action:1');
  await sweepAfter(GRACE_MS);
  expect(await keptFiles()).toEqual([file]);
});

test('nothing goes when the storage cannot be read', async () => {
  const file = await photo();
  await sweepAfter(0);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await expect(sweepAfter(GRACE_MS)).rejects.toThrow('CursorWindow');
  expect(await keptFiles()).toEqual([file]);
});

describe('a silent upload', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date'] }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['is given up within a minute when part of it is unsent', 0.5, true],
    ['is waited for longer once the system has taken all of it', 1, false],
  ])('%s', async (_, progress, givenUp) => {
    const file = await photo();
    const { signal, onUploadProgress } = await new Promise((posted) => {
      const post = (_path, _form, options) => new Promise(() => posted(options));
      uploadAhead({ storage: ana, api: { post } }, file);
    });
    onUploadProgress({ progress });
    jest.advanceTimersByTime(60_000);
    expect(signal.aborted).toBe(givenUp);
  });
});
