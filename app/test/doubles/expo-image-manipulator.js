// Real pixels through sharp. Like the library, it turns a picture upright as it loads and enlarges when told to.
import { disk, File } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** `held` is what has not been released. While `paused` is a promise, rendering waits for it. */
export const manipulator = { held: new Set(), paused: null };

export function resetDouble() {
  manipulator.held.clear();
  manipulator.paused = null;
}

function shared(object) {
  manipulator.held.add(object);
  return Object.assign(object, { release: () => manipulator.held.delete(object) });
}

function open(source) {
  const sharp = require('sharp');
  if (typeof source === 'string') return sharp(new File(source).path).rotate();
  if (!manipulator.held.has(source)) throw new Error('Cannot use a shared object that was already released');
  return sharp(source.data, { raw: source.info });
}

function imageRef({ data, info }) {
  const image = shared({
    data,
    info,
    width: info.width,
    height: info.height,
    async saveAsync({ format, compress }) {
      const bytes = await open(image)
        .toFormat(format, { quality: compress * 100 })
        .toBuffer();
      return { uri: disk.writeToCache(bytes, 'jpg').uri, width: info.width, height: info.height };
    },
  });
  return image;
}

export const ImageManipulator = {
  manipulate(source) {
    const pipeline = open(source);
    const context = shared({
      resize: (size) => pipeline.resize(size) && context,
      async renderAsync() {
        await manipulator.paused;
        return imageRef(await pipeline.raw().toBuffer({ resolveWithObject: true }));
      },
    });
    return context;
  },
};
