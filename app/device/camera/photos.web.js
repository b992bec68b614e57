import { judgePhoto, QUALITY_SAMPLE_SIDE } from '../../../domain/proofs/quality';
import { keepFile } from '../files/files';
import { canvasToBlob, drawOnCanvas } from './canvas';
import { fitWithin, PHOTO_JPEG_QUALITY, PHOTO_LONG_SIDE } from './photoSize';

// expo-image-manipulator resamples in JavaScript here, which would freeze the viewfinder.
export async function storePhoto(uri) {
  const original = Object.assign(document.createElement('img'), { src: uri });
  await original.decode();
  const photo = drawOnCanvas(original, fitWithin(original, PHOTO_LONG_SIDE));
  const sample = drawOnCanvas(photo, fitWithin(photo, QUALITY_SAMPLE_SIDE));
  const quality = judgePhoto(sample.getContext('2d').getImageData(0, 0, sample.width, sample.height));
  return {
    file: await keepFile(await canvasToBlob(photo, 'image/jpeg', PHOTO_JPEG_QUALITY), 'jpg'),
    quality,
  };
}
