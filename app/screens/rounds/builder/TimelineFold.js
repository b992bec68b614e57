import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { deskSizes } from '../../../components/ui/deskSizes';
import useWindowHeight from '../../../components/ui/useWindowHeight';
import { colors, space } from '../../../constants/theme';
import DayTimeline from './DayTimeline';

const MOST_OF_WINDOW = 0.3;
const MOST_ZOOM = 8;

/** The timeline under the wide board's map, which folds away to its bar. */
export default function TimelineFold({ board }) {
  const [open, setOpen] = useState(true);
  const [zoom, setZoom] = useState(1);
  const mostHeight = useWindowHeight() * MOST_OF_WINDOW;
  return (
    <View style={styles.fold}>
      <Row gap={0} style={styles.bar}>
        <Touchable aria-expanded={open} style={styles.opener} onPress={() => setOpen(!open)}>
          <Icon name={open ? 'chevron-down' : 'chevron-up'} size={16} />
          <Text variant="strong">Timeline</Text>
          {open && (
            <Text variant="caption" numberOfLines={1} style={styles.key}>
              The thin bar is the plan, blocks are the stops as they go, and red is late.
            </Text>
          )}
        </Touchable>
        {open && (
          <>
            <IconButton
              dense
              icon="remove"
              label="Show more hours"
              disabled={zoom === 1}
              onPress={() => setZoom(zoom / 2)}
            />
            <IconButton
              dense
              icon="add"
              label="Show fewer hours"
              disabled={zoom === MOST_ZOOM}
              onPress={() => setZoom(zoom * 2)}
            />
          </>
        )}
      </Row>
      {open && <DayTimeline {...{ board, zoom, mostHeight }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: { borderTopWidth: 1, borderColor: colors.border },
  bar: { paddingRight: space.xs, backgroundColor: colors.input },
  opener: {
    flex: 1,
    minHeight: deskSizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    outlineOffset: -2,
  },
  key: { flex: 1 },
});
