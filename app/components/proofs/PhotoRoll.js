import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import { colors, radii, space } from '../../constants/theme';
import { photoOfShot } from '../../sync/forms/draftAnswers';
import ShotRow, { SHOT_SIZE } from '../answers/ShotRow';
import useShots from '../answers/useShots';
import Button from '../ui/Button';
import Field from '../forms/Field';
import Icon from '../ui/Icon';
import FullScreenModal from '../media/FullScreenModal';
import PhotoPager from '../media/PhotoPager';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import BurstCamera from './BurstCamera';
import { CameraProblemNotice } from './CameraProblem';
import PhotoThumb from './PhotoThumb';
import QualityWarning from './QualityWarning';

function PhotoReview({ roll, index, name, onShow, onRetake, onClose }) {
  const { id, caption } = roll.photos[index];
  function remove() {
    onClose();
    roll.remove(id);
  }
  return (
    <PhotoPager
      photos={roll.photos}
      index={index}
      onIndex={(next) => onShow(roll.photos[next].id)}
      onClose={onClose}
    >
      {name && (
        <Text variant="button" center numberOfLines={2}>
          {name}
        </Text>
      )}
      {roll.captioned && (
        <Field
          hideLabel
          label="Caption"
          placeholder="Add a caption"
          icon="text-outline"
          maxLength={PROOF_LIMITS.caption}
          value={caption}
          onChange={(text) => roll.update(id, { caption: text })}
        />
      )}
      <Row wrap>
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          title="Remove"
          style={styles.fill}
          onPress={remove}
        />
        <Button
          variant="secondary"
          icon="camera-outline"
          title="Retake"
          style={styles.fill}
          onPress={() => onRetake(id)}
        />
      </Row>
    </PhotoPager>
  );
}

/**
 * Thumbnails that open the camera and each photo, over whatever holds them.
 * `roll` is `{photos, limit, add(picture, replacedId, details), update(id, changes), remove(id)}`, and may have
 * `required`, `captioned`, a form's named `shots`, and a `subject` and `warning` to show.
 */
export default function PhotoRoll({ roll, startInCamera = false }) {
  const [inCamera, setInCamera] = useState(startInCamera);
  const [reviewing, setReviewing] = useState(null);
  const [retaking, setRetaking] = useState(null);
  const [problemKind, setProblemKind] = useState(null);
  const shots = useShots(roll);
  const problem = problemKind && { kind: problemKind, required: roll.required && roll.photos.length === 0 };
  const reviewIndex = roll.photos.findIndex(({ id }) => id === reviewing);

  function openCamera() {
    setProblemKind(null);
    setInCamera(true);
  }

  function take(shot) {
    shots.startAt(shot);
    openCamera();
  }

  function retake(id) {
    setRetaking(id);
    if (!id) return;
    setReviewing(null);
    openCamera();
  }

  function stepBack() {
    setRetaking(null);
    if (reviewIndex >= 0) setReviewing(null);
    else setInCamera(false);
  }

  const thumbnailOf = (photo, size) =>
    photo && (
      <PhotoThumb
        key={photo.id}
        photo={photo}
        number={roll.photos.indexOf(photo) + 1}
        name={shots.nameOf(photo)}
        size={size}
        onPress={() => setReviewing(photo.id)}
      />
    );

  return (
    <>
      {shots.all.map((shot) => (
        <ShotRow
          key={shot.id}
          shot={shot}
          thumbnail={thumbnailOf(photoOfShot(roll.photos, shot), SHOT_SIZE)}
          onTake={() => take(shot)}
        />
      ))}
      <Row wrap>
        {roll.photos.map((photo) => !shots.nameOf(photo) && thumbnailOf(photo, TILE))}
        {shots.roomForMore && shots.all.length > 0 && (
          <Button variant="quiet" compact icon="add" title="Add photo" onPress={() => take(null)} />
        )}
        {shots.roomForMore && shots.all.length === 0 && (
          <Touchable aria-label="Add photo" style={styles.add} onPress={() => take(null)}>
            <Icon name="camera" size={26} color={colors.accent} />
            <Text variant="caption" color={colors.text} center>
              Add photo
            </Text>
          </Touchable>
        )}
      </Row>
      {!inCamera && problem && <CameraProblemNotice {...problem} />}
      {!inCamera && <QualityWarning roll={roll} onRetake={retake} />}
      {(inCamera || reviewIndex >= 0) && (
        <FullScreenModal label={reviewIndex >= 0 ? 'Photo' : 'Camera'} onClose={stepBack}>
          {reviewIndex >= 0 ? (
            <PhotoReview
              roll={roll}
              index={reviewIndex}
              name={shots.nameOf(roll.photos[reviewIndex])}
              onShow={setReviewing}
              onRetake={retake}
              onClose={stepBack}
            />
          ) : (
            <BurstCamera
              roll={roll}
              shots={shots}
              retaking={retaking}
              onRetake={retake}
              onReview={setReviewing}
              onDone={stepBack}
              problem={problem}
              onProblem={setProblemKind}
            />
          )}
        </FullScreenModal>
      )}
    </>
  );
}

const TILE = 80;

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  add: {
    minWidth: TILE,
    paddingHorizontal: space.sm,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});
