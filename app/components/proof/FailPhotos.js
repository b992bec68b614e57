import { StyleSheet, View } from 'react-native';
import { MAX_PHOTOS } from '../../../domain/proofs/requirements';
import { space } from '../../constants/theme';
import { useFormRoll } from '../../services/proofsDraft.service';
import Text from '../Text';
import PhotoRoll from './PhotoRoll';

export default function FailPhotos({ photos, onChange }) {
  const roll = useFormRoll({ photos, limit: MAX_PHOTOS, onChange });
  return (
    <View style={styles.photos}>
      <Text variant="label">Photos (optional)</Text>
      <PhotoRoll roll={roll} />
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { gap: space.sm },
});
