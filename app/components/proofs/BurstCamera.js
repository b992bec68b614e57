import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { Viewfinder } from '../../device/camera/camera';
import { useLocation } from '../../stores/location';
import ShotPrompt from '../answers/ShotPrompt';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Notice from '../ui/Notice';
import { Unpinned } from '../ui/Pinned';
import Row from '../ui/Row';
import Text from '../ui/Text';
import useWindowHeight from '../ui/useWindowHeight';
import { LightButtons, RoundButton, Shutter, STARTING_LENS, ZoomPicker } from './CameraControls';
import CameraProblem from './CameraProblem';
import PhotoThumb from './PhotoThumb';
import QualityWarning from './QualityWarning';

const SHOT_FAILED = 'The camera gave no photo. Try again, and check that the device has free space.';
const NO_PLACE_LEFT = 'There is no place left for this photo. Remove another one first.';

/** Stays open for a burst, and asks for the named `shots`. With `retaking`, the next replaces the photo with that id. */
export default function BurstCamera({
  roll,
  shots,
  retaking,
  onRetake,
  onReview,
  onDone,
  problem,
  onProblem,
}) {
  const viewfinder = useRef(null);
  const strip = useRef(null);
  const lastShot = useRef(null);
  const [lens, setLens] = useState(STARTING_LENS);
  const [features, setFeatures] = useState(null);
  const [shooting, setShooting] = useState(false);
  const [error, setError] = useState(null);
  const onShift = useLocation((location) => location.onShift);
  const height = useWindowHeight();
  const sideways = useWindowDimensions().width > height;
  const layout = sideways ? beside : beneath;
  const { photos, limit } = roll;
  const retaken = photos.find(({ id }) => id === retaking);
  const shot = retaking ? null : shots.current;
  const full = !shots.roomForCurrent && !retaking;

  const changeLens = (changes) => setLens({ ...lens, ...changes });
  const retry = useCallback(() => onProblem(null), [onProblem]);

  async function shoot() {
    setShooting(true);
    setError(null);
    try {
      const picture = await viewfinder.current.shoot().catch(() => Promise.reject(new Error(SHOT_FAILED)));
      await roll.add(picture, retaking, shot && { fieldId: shot.id });
      onRetake(null);
    } catch ({ message }) {
      setError(message);
    }
    setShooting(false);
  }

  function heading() {
    if (retaken) return `Retake ${shots.nameOf(retaken) ?? `photo ${photos.indexOf(retaken) + 1}`}`;
    if (shot) return shot.required ? 'Required' : 'Optional';
    return `${photos.length} of ${limit}`;
  }

  const subject = photos.length === 0 && roll.subject && (
    <Text variant="secondary" center numberOfLines={2} style={sideways && styles.plate}>
      {roll.subject}
    </Text>
  );

  // Unmounting the camera in the middle of a shot would lose that shot.
  const afterShot = (leave) => async () => {
    await lastShot.current;
    leave();
  };

  return (
    <View style={[styles.fill, layout.camera]}>
      <View style={styles.fill}>
        {problem ? (
          <ScrollView contentContainerStyle={styles.problem}>
            <Unpinned>
              <CameraProblem {...problem} onRetry={retry} />
            </Unpinned>
          </ScrollView>
        ) : (
          <Viewfinder
            ref={viewfinder}
            {...lens}
            onReady={setFeatures}
            onProblem={(kind) => {
              setFeatures(null);
              onProblem(kind);
            }}
          />
        )}
        <Row spread gap={space.xs} style={styles.top}>
          <RoundButton icon="close" label="Close camera" onPress={afterShot(onDone)} />
          <Row style={[styles.plate, styles.shrinks]}>
            {onShift && (
              <Icon name="radio-outline" size={16} color={colors.success} label="Sharing location" />
            )}
            <Text variant="strong" center aria-live="polite" numberOfLines={2} style={styles.shrinks}>
              {heading()}
            </Text>
          </Row>
          <View style={styles.lights}>
            {features && <LightButtons features={features} lens={lens} onChange={changeLens} />}
          </View>
        </Row>
        <View style={styles.messages}>
          <Notice tone="danger" message={error ?? roll.warning} />
          {!retaking && <QualityWarning roll={roll} onRetake={onRetake} />}
          {sideways && !problem && subject}
          <Notice tone="warning" message={shot && full && NO_PLACE_LEFT} />
          {!retaking && !problem && <ShotPrompt shots={shots} />}
          {features?.zoom && <ZoomPicker lens={lens} onChange={changeLens} />}
        </View>
      </View>

      {photos.length === 0 && !sideways ? (
        <View style={[layout.strip, styles.subject]}>{subject}</View>
      ) : (
        <ScrollView
          ref={strip}
          horizontal={!sideways}
          style={layout.strip}
          contentContainerStyle={layout.thumbs}
          onContentSizeChange={() => strip.current?.scrollToEnd()}
        >
          {photos.map((photo, index) => (
            <PhotoThumb
              key={photo.id}
              photo={photo}
              number={index + 1}
              name={shots.nameOf(photo)}
              size={THUMB}
              onPress={afterShot(() => onReview(photo.id))}
            />
          ))}
        </ScrollView>
      )}
      <Row style={layout.controls}>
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
        <View style={layout.done}>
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
  plate: {
    alignSelf: 'center',
    overflow: 'hidden',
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
  subject: { justifyContent: 'center', paddingHorizontal: space.lg },
});

// The thumbnails and the shutter take the long side's spare room, whichever way the screen is held.
const beneath = StyleSheet.create({
  strip: { flexGrow: 0, height: THUMB + space.md },
  thumbs: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
  controls: { width: '100%', maxWidth: sizes.form, alignSelf: 'center', padding: space.lg },
  done: { flex: 1, alignItems: 'flex-end' },
});

const beside = StyleSheet.create({
  camera: { flexDirection: 'row' },
  strip: { flexGrow: 0, width: THUMB + space.md },
  thumbs: { gap: space.sm, paddingLeft: space.md, paddingVertical: space.lg },
  controls: { flexDirection: 'column', padding: space.lg },
  done: { flex: 1, justifyContent: 'flex-end' },
});
