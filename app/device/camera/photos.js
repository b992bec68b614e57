import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import decodeJpeg from 'jpeg-js/lib/decoder';
import { judgePhoto, QUALITY_SAMPLE_SIDE } from '../../../domain/proofs/quality';
import { keepFile } from '../files/files';
import { fitWithin, PHOTO_JPEG_QUALITY, PHOTO_LONG_SIDE } from './photoSize';

/** Keeps an upright, shrunken JPEG of any picture. Gives its file name and what `judgePhoto` made of it. */
export async function storePhoto(uri) {
  const bitmaps = [];

  async function render(source, longSide) {
    const context = ImageManipulator.manipulate(source);
    bitmaps.push(context);
    if (longSide) {
      const { width, height } = fitWithin(source, longSide);
      context.resize(width >= height ? { width } : { height });
    }
    const image = await context.renderAsync();
    bitmaps.push(image);
    return image;
  }

  const save = async (image, compress) => (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri;

  try {
    // Only a rendered image knows its upright size.
    const photo = await render(await render(uri), PHOTO_LONG_SIDE);
    const sample = new File(await save(await render(photo, QUALITY_SAMPLE_SIDE), 0.9));
    const quality = judgePhoto(decodeJpeg(await sample.bytes(), { useTArray: true }));
    sample.delete();
    return { file: await keepFile(await save(photo, PHOTO_JPEG_QUALITY), 'jpg'), quality };
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
  }
}
