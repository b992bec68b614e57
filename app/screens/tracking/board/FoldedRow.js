import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/ui/Button';
import { colors, space } from '../../../constants/theme';
import { TimelineRow } from './EventRow';
import ToneLine from './ToneLine';

const SHOWN_AT_ONCE = 25;

/** A TimelineRow that stands for many `items`, says so in its `summary`, and lists them beneath while `open`. */
export default function FoldedRow({ items, renderItem, summary, open, ...row }) {
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  return (
    <>
      <TimelineRow aria-expanded={open} {...row}>
        <ToneLine icon={open ? 'chevron-up' : 'chevron-down'} text={summary} />
      </TimelineRow>
      {open && (
        <View style={styles.unfolded}>
          {items.slice(0, shown).map(renderItem)}
          {items.length > shown && (
            <Button
              compact
              variant="link"
              title="Show more"
              onPress={() => setShown(shown + SHOWN_AT_ONCE)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unfolded: {
    gap: space.xs,
    marginTop: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
});
