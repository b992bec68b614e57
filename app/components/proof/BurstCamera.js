import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { Viewfinder } from '../../device/camera';
import { useLocation } from '../../stores/location';
import Button from '../Button';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';
import { LightButtons, RoundButton, Shutter, STARTING_LENS, ZoomPicker } from './CameraControls';
import CameraProblem from './CameraProblem';
import PhotoThumb from './PhotoThumb';
import QualityWarning from './QualityWarning';

const SHOT_FAILED = 'The camera gave no photo. Try again, and check that the device has free space.';

/** Stays open for a burst. With `retaking`, the next shot takes the place of the photo with that id. */
export default function BurstCamera({ roll, retaking, onRetake, onReview, onDone }) {
  const viewfinder = useRef(null);
  const strip = useRef(null);
  const lastShot = useRef(null);
  const [lens, setLens] = useState(STARTING_LENS);
  const [features, setFeatures] = useState(null);
  const [problem, setProblem] = useState(null);
  const [shooting, setShooting] = useState(false);
  const [error, setError] = useState(null);
  const onShift = useLocation((location) => location.onShift);
  const { photos, limit } = roll;
  const full = photos.length >= limit && !retaking;

  const changeLens = (changes) => setLens({ ...lens, ...changes });
  const retry = useCallback(() => setProblem(null), []);

  async function shoot() {
    setShooting(true);
    setError(null);
    try {
      const picture = await viewfinder.current.shoot().catch(() => Promise.reject(new Error(SHOT_FAILED)));
      await roll.add(picture, retaking);
      onRetake(null);
    } catch ({ message }) {
      setError(message);
    }
    setShooting(false);
  }

  // Unmounting the camera in the middle of a shot would lose that shot.
  const afterShot = (leave) => async () => {
    await lastShot.current;
    leave();
  };

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {problem ? (
          <ScrollView contentContainerStyle={styles.problem}>
            <CameraProblem kind={problem} required={roll.required && photos.length === 0} onRetry={retry} />
          </ScrollView>
        ) : (
          <Viewfinder
            ref={viewfinder}
            {...lens}
            onReady={setFeatures}
            onProblem={(kind) => {
              setFeatures(null);
              setProblem(kind);
            }}
          />
        )}
        <Row spread gap={space.xs} style={styles.top}>
          <RoundButton icon="close" label="Close camera" onPress={afterShot(onDone)} />
          <Row style={styles.count}>
            {onShift && (
              <Icon name="radio-outline" size={16} color={colors.success} label="Sharing location" />
            )}
            <Text variant="strong" center aria-live="polite" style={styles.shrinks}>
              {retaking
                ? `Retake photo ${photos.findIndex(({ id }) => id === retaking) + 1}`
                : `${photos.length} of ${limit}`}
            </Text>
          </Row>
          <View style={styles.lights}>
            {features && <LightButtons features={features} lens={lens} onChange={changeLens} />}
          </View>
        </Row>
        <View style={styles.messages}>
          <Notice tone="danger" message={error ?? roll.warning} />
          {!retaking && <QualityWarning roll={roll} onRetake={onRetake} />}
          {features?.zoom && <ZoomPicker lens={lens} onChange={changeLens} />}
        </View>
      </View>

      {photos.length === 0 ? (
        <View style={[styles.strip, styles.subject]}>
          <Text variant="secondary" center numberOfLines={2}>
            {roll.subject}
          </Text>
        </View>
      ) : (
        <ScrollView
          ref={strip}
          horizontal
          style={styles.strip}
          contentContainerStyle={styles.thumbs}
          onContentSizeChange={() => strip.current?.scrollToEnd()}
        >
          {photos.map((photo, index) => (
            <PhotoThumb
              key={photo.id}
              photo={photo}
              number={index + 1}
              size={THUMB}
              onPress={afterShot(() => onReview(photo.id))}
            />
          ))}
        </ScrollView>
      )}
      <Row style={styles.bottom}>
        <View style={styles.fill}>
          {features?.flip && (
            <RoundButton
              icon="camera-reverse-outline"
              label="Flip camera"
              disabled={shooting}
              onPress={() => changeLens({ facing: lens.facing === 'back' ? 'front' : 'back', torch: false })}
            />
          )}
        </View>
        <Shutter
          disabled={!features || shooting || full}
          onPress={() => {
            lastShot.current = shoot();
          }}
        />
        <View style={styles.done}>
          {(photos.length > 0 || shooting) && <Button title="Done" onPress={afterShot(onDone)} />}
        </View>
      </Row>
    </View>
  );
}

const THUMB = 56;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },
  problem: { flexGrow: 1, paddingTop: sizes.target },
  top: { position: 'absolute', top: space.md, left: space.md, right: space.md },
  lights: { minWidth: sizes.target },
  count: {
    flexShrink: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  messages: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.form,
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  strip: { flexGrow: 0, height: THUMB + space.md },
  subject: { justifyContent: 'center', paddingHorizontal: space.lg },
  thumbs: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
  bottom: { width: '100%', maxWidth: sizes.form, alignSelf: 'center', padding: space.lg },
  done: { flex: 1, alignItems: 'flex-end' },
});
