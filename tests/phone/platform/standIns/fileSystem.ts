// expo-file-system's native module on a temporary folder, after its Kotlin and Swift sources.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, parse } from 'node:path';

import { Platform } from 'react-native';

const root = fs.mkdtempSync(join(tmpdir(), 'tezgah-phone-'));
const FILE = 'file://';
const CONTENT = 'content://provider/document/';

export const fileUri = (path) => FILE + encodeURI(path);
/** What a picker returns. On Android it is opaque: the whole path is one segment. */
export const pickedUri = (path) =>
  Platform.OS === 'android' ? CONTENT + encodeURIComponent(path) : fileUri(path);
export const pathOf = (uri) => decodeURIComponent(uri.replace(CONTENT, '').replace(FILE, ''));

export const phone = {
  documents: join(root, 'documents'),
  cache: join(root, 'cache'),
  outside: join(root, 'outside'),
  openHandles: 0,
  largestTransfer: 0,
  freeBytes: 2 ** 33,
  /** What reaches the disk when these bytes are written. */
  store: (bytes) => bytes,
  /** Whether Android's document provider hands over a pipe in place of a file. */
  streams: false,
  pickFolder: async () => ({ uri: pickedUri(phone.outside) }),
};
const untouched = { ...phone };

export function resetPhone() {
  Object.assign(phone, untouched);
  removePhone();
  for (const folder of [phone.documents, phone.cache, phone.outside])
    fs.mkdirSync(folder, { recursive: true });
}

export const removePhone = () => fs.rmSync(root, { recursive: true, force: true });

export const filesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();

class Handle {
  offset = 0;
  constructor(path, mode) {
    this.descriptor = fs.openSync(path, mode === 'r' ? fs.constants.O_RDONLY : fs.constants.O_WRONLY);
    phone.openHandles += 1;
  }
  get size() {
    return fs.fstatSync(this.descriptor).size;
  }
  async readBytes(length) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.advance(count);
    return bytes.slice(0, count);
  }
  async writeBytes(bytes) {
    const stored = phone.store(bytes);
    this.advance(fs.writeSync(this.descriptor, stored, 0, stored.length, this.offset));
  }
  advance(count) {
    this.offset += count;
    phone.largestTransfer = Math.max(phone.largestTransfer, count);
  }
  close() {
    fs.closeSync(this.descriptor);
    phone.openHandles -= 1;
  }
}

class PipeHandle extends Handle {
  get size() {
    return 0;
  }
  async readBytes() {
    throw new Error('Unable to read from a file handle: Illegal seek');
  }
}

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  get path() {
    // Android passes the address to java.net.URI, which is stricter than the URL class that built it.
    if (Platform.OS === 'android' && /[ "<>[\\\]^`{|}]/.test(this.uri)) {
      throw new Error('Illegal character in path');
    }
    return pathOf(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends Entry {
  create() {
    if (this.uri.startsWith(CONTENT)) throw new Error('File.create does not work with content URIs');
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  open(mode) {
    return new (phone.streams && this.uri.startsWith(CONTENT) ? PipeHandle : Handle)(this.path, mode);
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  writeSync(text) {
    fs.writeFileSync(this.path, text);
  }
  async move({ path }) {
    if (fs.existsSync(path)) throw new Error('Destination already exists');
    fs.renameSync(this.path, path);
    this.uri = fileUri(path);
  }
}

class FileSystemDirectory extends Entry {
  create({ intermediates = false } = {}) {
    if (this.exists) throw new Error('Directory already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  /** iOS refuses a name that is taken. Android's document provider numbers it. */
  createFile(fileName) {
    if (basename(fileName) !== fileName) throw new Error('Child name must be a single path segment');
    const { name, ext } = parse(fileName);
    let path = join(this.path, fileName);
    for (let copy = 1; this.uri.startsWith(CONTENT) && fs.existsSync(path); copy += 1) {
      path = join(this.path, `${name} (${copy})${ext}`);
    }
    fs.writeFileSync(path, '', { flag: 'wx' });
    return { uri: pickedUri(path) };
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: fileUri(join(this.path, entry.name)) }));
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: fileUri(phone.documents),
  cacheDirectory: fileUri(phone.cache),
  get availableDiskSpace() {
    return phone.freeBytes;
  },
  pickDirectoryAsync: () => phone.pickFolder(),
};
