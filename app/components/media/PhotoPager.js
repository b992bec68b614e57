import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { sizes, space } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import LocalImage from './LocalImage';
import RemoteImage from './RemoteImage';
import SavePhotoButton from './SavePhotoButton';
import useZoom from './useZoom';

const ZOOM_STEP = 1.5;
const KEY_PAN_PX = 80;

/** One of `photos` (`{file}` or `{mediaKey}`, which a `fileName` lets the user save) at full size, with `children` beneath it. */
export default function PhotoPager({ photos, index, onIndex, onClose, children }) {
  const { gesture, zoomed, adjust, reset, percent, transform, onLayout } = useZoom((step) => turn(step));
  const { file, mediaKey, fileName } = photos[index];
  const title = `Photo ${index + 1} of ${photos.length}`;
  const picture = { label: title, resizeMode: 'contain', style: styles.fill };

  function turn(step) {
    reset();
    onIndex((index + step + photos.length) % photos.length);
  }

  const zoomIn = () => adjust({ factor: ZOOM_STEP });
  const zoomOut = () => adjust({ factor: 1 / ZOOM_STEP });
  const keys = {
    ArrowLeft: () => (zoomed ? adjust({ right: KEY_PAN_PX }) : turn(-1)),
    ArrowRight: () => (zoomed ? adjust({ right: -KEY_PAN_PX }) : turn(1)),
    ArrowUp: () => adjust({ down: KEY_PAN_PX }),
    ArrowDown: () => adjust({ down: -KEY_PAN_PX }),
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    0: reset,
  };

  return (
    <View tabIndex={-1} onKeyDown={({ key }) => keys[key]?.()} style={styles.pager}>
      <Row style={styles.bar}>
        <IconButton variant="circled" icon="close" label="Close photo" onPress={onClose} />
        <Text
          variant="section"
          center
          aria-live="polite"
          style={[styles.title, !fileName && styles.balanced]}
        >
          {title}
        </Text>
        {fileName && <SavePhotoButton mediaKey={mediaKey} fileName={fileName} />}
      </Row>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.frame}>
          <View style={[styles.picture, { transform }]}>
            {file ? (
              <LocalImage file={file} {...picture} />
            ) : (
              <RemoteImage mediaKey={mediaKey} {...picture} />
            )}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.below}>
        <Row style={styles.controls}>
          {photos.length > 1 && (
            <IconButton
              variant="circled"
              icon="chevron-back"
              label="Previous photo"
              onPress={() => turn(-1)}
            />
          )}
          <Row gap={0} style={styles.zoom}>
            <IconButton icon="remove" label="Zoom out" onPress={zoomOut} />
            <Text variant="strong" center style={styles.percent}>
              {percent}%
            </Text>
            <IconButton icon="add" label="Zoom in" onPress={zoomIn} />
          </Row>
          {photos.length > 1 && (
            <IconButton variant="circled" icon="chevron-forward" label="Next photo" onPress={() => turn(1)} />
          )}
        </Row>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  title: { flex: 1 },
  balanced: { marginRight: sizes.target + space.sm },
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
  fill: { flex: 1, backgroundColor: 'transparent' },
  below: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: space.lg, gap: space.md },
  controls: { marginTop: -space.sm },
  zoom: { flex: 1, justifyContent: 'center' },
  percent: { minWidth: sizes.target },
});
