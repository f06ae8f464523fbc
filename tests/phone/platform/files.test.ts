import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearSharedFiles, pickFile, saveToFolder, shareFile } from '@/apis/platform/files';
import { sharePdf } from '@/apis/platform/print';

import { filesIn, fileUri, pathOf, phone, pickedUri, removePhone, resetPhone } from './standIns/fileSystem';

jest.mock('@/node_modules/expo-file-system/build/ExpoFileSystem', () =>
  jest.requireActual('./standIns/fileSystem'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { randomUUID, webcrypto } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
  };
});

const LINE = 'Çay, şeker, ılık süt 😀\n'.repeat(100);
const backup = (lines = 1) => ({
  name: 'Şükrü/Bakkal.json',
  mimeType: 'application/json',
  async write(append) {
    for (let line = 0; line < lines; line += 1) await append(LINE);
  },
});
const failing = {
  ...backup(),
  async write(append) {
    await backup(200).write(append);
    throw new Error('Read failed');
  },
};
const sharedPaths = () => shareAsync.mock.calls.map(([uri]) => pathOf(uri));

function put(folder, name, text) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
});
afterEach(() => expect(phone.openHandles).toBe(0));
afterAll(removePhone);

describe('pickFile', () => {
  function pick() {
    const uri = pickedUri(put(phone.outside, 'yedek ş.bin', '0123456789'));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'yedek ş.bin' }] });
    return pickFile();
  }

  test('reads pieces in any order, without a copy or a type filter', async () => {
    const source = await pick();
    const text = async (offset, length) => Buffer.from(await source.read(offset, length)).toString();
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    expect(source).toMatchObject({ name: 'yedek ş.bin', size: 10 });
    expect([await text(8, 5), await text(0, 3), await text(10, 1)]).toEqual(['89', '012', '']);
  });

  test("a launch removes the copy that iOS made, and never Android's original", async () => {
    await pick();
    await clearSharedFiles();
    expect(filesIn(phone.cache)).toEqual([]);
    expect(filesIn(phone.outside)).toEqual(Platform.OS === 'ios' ? [] : ['yedek ş.bin']);
  });

  test('reads a file whose provider streams it and gives no size, and a launch removes the copy', async () => {
    phone.streams = true;
    const source = await pick();
    expect(source.size).toBe(10);
    expect(Buffer.from(await source.read(4, 3)).toString()).toBe('456');
    await clearSharedFiles();
    expect(filesIn(phone.cache)).toEqual([]);
  });

  test('gives null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  test('shares under a safe name, and leaves an earlier file of that name alone', async () => {
    await shareFile(backup(1));
    await shareFile(backup(2));
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'application/json' });
    expect(filesIn(phone.cache)).toEqual(['Şükrü Bakkal.json', 'Şükrü Bakkal.json']);
    expect(sharedPaths().map((path) => readFileSync(path, 'utf8'))).toEqual([LINE, LINE + LINE]);
  });

  test('shares a file whose name holds any punctuation', async () => {
    await shareFile({ ...backup(), name: 'Ali [Kasap] !"#$%&\'()*+,;<=>?@^`{|}~.json' });
    expect(sharedPaths().map((path) => basename(path))).toEqual(["Ali Kasap ! $ &'() +,; = @^`{ }~.json"]);
  });

  test('shares and keeps nothing when writing fails', async () => {
    await expect(shareFile(failing)).rejects.toThrow('Read failed');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(filesIn(phone.cache)).toEqual([]);
  });
});

describe('saveToFolder', () => {
  test('writes and checks a large file in small pieces', async () => {
    expect(await saveToFolder(backup(1000))).toBe(true);
    expect(readFileSync(join(phone.outside, 'Şükrü Bakkal.json'), 'utf8') === LINE.repeat(1000)).toBe(true);
    expect(phone.largestTransfer).toBeLessThan(512 * 1024);
  });

  test('never overwrites', async () => {
    const earlier = put(phone.outside, 'Şükrü Bakkal.json', 'earlier');
    await saveToFolder(backup());
    await saveToFolder(backup());
    expect(readFileSync(earlier, 'utf8')).toBe('earlier');
    expect(filesIn(phone.outside)).toHaveLength(3);
  });

  test.each([
    ['changes a byte', (bytes) => bytes.map((byte, index) => (index === 9 ? byte ^ 1 : byte))],
    ['drops a byte', (bytes) => bytes.slice(0, -1)],
    ['adds a byte', (bytes) => Uint8Array.from([...bytes, 0])],
  ])('fails and leaves nothing when the storage %s', async (_fault, store) => {
    phone.store = store;
    await expect(saveToFolder(backup())).rejects.toThrow('differs');
    expect(filesIn(phone.outside)).toEqual([]);
  });

  test('removes only its own half file when writing fails', async () => {
    put(phone.outside, 'Şükrü Bakkal.json', 'earlier');
    await expect(saveToFolder(failing)).rejects.toThrow('Read failed');
    expect(filesIn(phone.outside)).toEqual(['Şükrü Bakkal.json']);
  });

  test('tells a cancelled picker from a failed one, whatever R8 has named the exception', async () => {
    const rejectWith = (code, message) => () => Promise.reject(Object.assign(new Error(message), { code }));
    const rejected = "Call to function 'FileSystem.pickDirectoryAsync' has been rejected.\n→ Caused by: ";
    phone.pickFolder = Platform.select({
      ios: rejectWith('ERR_FILE_PICKING_CANCELLED', 'File picking was cancelled by the user'),
      android: rejectWith('ERR_K', `${rejected}The file picker was cancelled by the user`),
    });
    expect(await saveToFolder(backup())).toBe(false);
    phone.pickFolder = rejectWith('ERR_M', `${rejected}No Activity found to handle Intent`);
    await expect(saveToFolder(backup())).rejects.toThrow('No Activity');
  });

  test('the library still words a cancelled picker that way', () => {
    const source = Platform.select({
      ios: 'ios/FileSystemExceptions.swift',
      android: 'android/src/main/java/expo/modules/filesystem/FileSystemExceptions.kt',
    });
    expect(readFileSync(join('node_modules/expo-file-system', source), 'utf8')).toMatch(
      /pick(er|ing) was cancelled by the user/,
    );
  });
});

test('sharePdf shares one named A4 file', async () => {
  printToFileAsync.mockResolvedValue({ uri: fileUri(put(join(phone.cache, 'Print'), 'random.pdf', '%PDF')) });
  await sharePdf('Fiş 12.03.2026', '<p>Çay</p>');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Çay</p>', width: 595, height: 842 }),
  );
  expect(sharedPaths().map((path) => basename(path))).toEqual(['Fiş 12.03.2026.pdf']);
  expect(filesIn(phone.cache)).toEqual(['Fiş 12.03.2026.pdf']);
});

test("a launch clears shared files and the libraries' copies, and nothing else", async () => {
  await shareFile(backup());
  for (const folder of ['Print', 'DocumentPicker', 'expo-sharing-tmp'])
    put(join(phone.cache, folder), 'copy', '');
  put(phone.cache, 'font.ttf', '');
  await clearSharedFiles();
  expect(filesIn(phone.cache)).toEqual(['font.ttf']);
});
