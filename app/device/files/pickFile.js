import { File, FileMode } from 'expo-file-system';

/** Lets the user choose a file of any size: `{name, size, read(offset, length)}`, or null if they cancel. */
export async function pickFile() {
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (!file) return null;
  // `file.slice` would read the whole file into memory.
  async function read(offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(length, file.size - offset)).buffer;
    } finally {
      handle.close();
    }
  }
  return { name: file.name, size: file.size, read };
}
