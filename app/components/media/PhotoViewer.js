import { useState } from 'react';
import Text from '../ui/Text';
import FullScreenModal from './FullScreenModal';
import PhotoPager from './PhotoPager';

/** A full-screen gallery of `photos`: `{mediaKey}` or `{file}`, with an optional `caption` and `detail`. */
export default function PhotoViewer({ photos, start = 0, onClose }) {
  const [index, setIndex] = useState(start);
  const { caption, detail } = photos[index];
  return (
    <FullScreenModal label="Photos" onClose={onClose}>
      <PhotoPager photos={photos} index={index} onIndex={setIndex} onClose={onClose}>
        {caption ? <Text center>{caption}</Text> : null}
        {detail ? (
          <Text variant="caption" center>
            {detail}
          </Text>
        ) : null}
      </PhotoPager>
    </FullScreenModal>
  );
}
