import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { newestFirst } from '../../../../domain/proofs/filters';
import FullScreenModal from '../../../components/media/FullScreenModal';
import PhotoStage from '../../../components/media/PhotoStage';
import BesidePhotos, { PhotosShown } from '../../../components/proofs/BesidePhotos';
import useProofPhotos from '../../../components/proofs/useProofPhotos';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import { Unpinned } from '../../../components/ui/Pinned';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import useIsWide from '../../../components/ui/useIsWide';
import { momentWords } from '../../../components/ui/words';
import { space, tones } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { useOutcomePod } from '../../../services/outcomes.service';
import OutcomeFacts from './OutcomeFacts';
import useKeys from './useKeys';
import ViewerBar from './ViewerBar';

const NEIGHBOURS = [1, 2, -1];
const NEAR_END = 20;

function Heading({ outcome, place, onClose }) {
  const { taskId, customerName, checkedAt, checkedByName } = outcome;
  const openTask = {
    icon: 'open-outline',
    onPress() {
      onClose();
      goTo('TaskDetail', { taskId });
    },
  };
  return (
    <Row style={styles.heading}>
      <IconButton variant="circled" icon="close" label="Close proof" onPress={onClose} />
      <View aria-live="polite" style={styles.fill}>
        <Text variant="section" numberOfLines={1}>
          {customerName}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {`${place} · `}
          <Text variant="caption" color={checkedAt ? tones.success.text : undefined}>
            {checkedAt ? `Checked by ${checkedByName}, ${momentWords(checkedAt)}` : 'Not yet checked'}
          </Text>
        </Text>
      </View>
      {useIsWide() ? (
        <Button dense variant="quiet" title="Open task" {...openTask} />
      ) : (
        <IconButton label="Open task" {...openTask} />
      )}
    </Row>
  );
}

/** One outcome at a time with its photo large, from the one that was `opened`. */
export default function OutcomeViewer({ opened, outcomes, more, newestOf, onNearEnd, onCheck, onClose }) {
  const wide = useIsWide();
  // Those seen keep their places although a check takes them off the wall, so the way back stays.
  const [seen, setSeen] = useState([opened]);
  const [photoIndex, setPhotoIndex] = useState(0);
  const list = newestFirst([...seen, ...outcomes]);
  const index = list.findIndex(({ id }) => id === seen[0].id);
  const outcome = newestOf(list[index]);
  const neighbours = NEIGHBOURS.flatMap((step) => list[index + step] ?? []);
  const pod = useOutcomePod(outcome, neighbours);
  const photos = useProofPhotos([pod.data ?? outcome]);

  const facts = useRef(null);
  useEffect(() => {
    facts.current?.scrollTo({ y: 0, animated: false });
  }, [outcome.id]);

  function move(step) {
    setSeen([list[index + step], ...seen]);
    setPhotoIndex(0);
  }
  const previous = index > 0 ? () => move(-1) : undefined;
  const next = index + 1 < list.length ? () => move(1) : undefined;
  const turnPhoto = (step) =>
    photos.length > 0 && setPhotoIndex((photoIndex + step + photos.length) % photos.length);
  const uncheck = () => outcome.checkedAt && onCheck(outcome, false);
  function check() {
    if (!outcome.checkedAt) onCheck(outcome, true);
    next?.();
  }
  useKeys(
    {
      ArrowLeft: previous,
      ArrowRight: next,
      ArrowUp: () => turnPhoto(-1),
      ArrowDown: () => turnPhoto(1),
      c: check,
      u: uncheck,
    },
    { layers: 1 },
  );

  const left = list.length - index;
  const loadMore = useEffectEvent(onNearEnd);
  useEffect(() => {
    if (left < NEAR_END) loadMore();
  }, [left]);

  const close = () => onClose(outcome);
  const stage = (
    <PhotoStage
      photos={photos}
      index={photoIndex}
      onIndex={setPhotoIndex}
      ahead={neighbours.flatMap((other) => other.photos[0]?.key ?? [])}
    />
  );
  return (
    <FullScreenModal label="Proof" onClose={close}>
      {/* This takes the focus, or Enter and Space would press Close. */}
      <View tabIndex={-1} style={styles.viewer}>
        <Heading
          outcome={outcome}
          place={`${index + 1} of ${list.length}${more ? '+' : ''}`}
          onClose={close}
        />
        <BesidePhotos stage={wide && stage}>
          <ScrollView ref={facts} contentContainerStyle={styles.facts} keyboardShouldPersistTaps="handled">
            {!wide && stage}
            <Unpinned>
              <PhotosShown value>
                <OutcomeFacts outcome={outcome} pod={pod} />
              </PhotosShown>
            </Unpinned>
          </ScrollView>
        </BesidePhotos>
        <ViewerBar
          checked={outcome.checkedAt}
          onPrevious={previous}
          onNext={next}
          onCheck={check}
          onUncheck={uncheck}
        />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  facts: { padding: space.gutter, paddingTop: space.sm, gap: space.lg },
});
