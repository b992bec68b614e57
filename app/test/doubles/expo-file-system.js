// The parts of expo-file-system that the app uses, over a temporary folder, refusing what the native side refuses.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = path.join(tmpdir(), `phone-${process.pid}-${Math.random().toString(36).slice(2)}`);
const TYPES = { '.jpg': 'image/jpeg', '.png': 'image/png' };

class Entry {
  constructor(start, ...names) {
    // Like the library, this throws for a bare path.
    this.path = path.join(fileURLToPath(start.uri ?? start), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const FileMode = { ReadOnly: 'r' };

export class File extends Entry {
  static pickFileAsync = async () => ({ result: disk.picked, canceled: !disk.picked });
  static async downloadFileAsync(url, file, { idempotent } = {}) {
    if (file.exists && !idempotent) throw new Error('Destination already exists');
    const response = await globalThis.host.fetch(url);
    if (!response.ok) throw new Error(`Unable to download a file: ${response.status}`);
    file.write(new Uint8Array(await response.arrayBuffer()));
    return file;
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  open(mode) {
    if (mode !== FileMode.ReadOnly) throw new Error('A picked document cannot be opened for writing');
    const bytes = new Uint8Array(fs.readFileSync(this.path));
    const handle = {
      offset: 0,
      readBytes: (length) => bytes.slice(handle.offset, handle.offset + length),
      close() {},
    };
    return handle;
  }
  get type() {
    return TYPES[path.extname(this.path)];
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  write(bytes) {
    if (disk.full) throw new Error('ENOSPC (No space left on device)');
    fs.writeFileSync(this.path, bytes);
  }
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

function folder(name) {
  fs.mkdirSync(path.join(root, name), { recursive: true });
  return new Directory(pathToFileURL(root).href, name);
}

export const Paths = {
  get cache() {
    return folder('cache');
  },
  get document() {
    return folder('documents');
  },
};

let written = 0;

export const disk = {
  full: false,
  /** The File that the user chooses in the system's picker. */
  picked: null,
  /** What the camera, the manipulator and view-shot do with their output. */
  writeToCache(bytes, extension) {
    const file = new File(Paths.cache, `output-${++written}.${extension}`);
    file.write(bytes);
    return file;
  },
  purgeCache: () => Paths.cache.delete(),
  documents: () =>
    fs
      .readdirSync(Paths.document.path, { recursive: true })
      .filter((name) => path.extname(name))
      .map((name) => new File(Paths.document, name)),
};

export function resetDouble() {
  disk.full = false;
  disk.picked = null;
  fs.rmSync(root, { recursive: true, force: true });
}
