import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ProofsZipDialog from '../../../components/proofs/ProofsZipDialog';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Pinned from '../../../components/ui/Pinned';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { colors, space } from '../../../constants/theme';
import { HAND_OVER } from '../../../services/downloads.service';
import { tallyOf } from './outcomeWords';

function tickedWords(ticked, outcomes) {
  const hidden = ticked.size - outcomes.filter(({ id }) => ticked.has(id)).length;
  return `${ticked.size} ticked${hidden > 0 ? `, ${hidden} not shown` : ''}`;
}

/** Under the wall: what it holds, and a ZIP of what is ticked or else of all that the `filters` choose. */
export default function WallBar({ outcomes, more, filters, ticked, tickAll, onUntick, onOpen }) {
  const [zipping, setZipping] = useState(null);
  const unchecked = outcomes.find(({ checkedAt }) => !checkedAt);
  const some = ticked.size > 0;
  return (
    <>
      {(some || outcomes.length > 0) && (
        <Pinned
          as={Row}
          wrap
          role="toolbar"
          aria-label="These proofs"
          style={[styles.bar, some && styles.ticking]}
        >
          <Row gap={0} style={styles.tally}>
            {!more && tickAll}
            <Text variant="strong" role="status" style={styles.words}>
              {some ? tickedWords(ticked, outcomes) : tallyOf(outcomes, more)}
            </Text>
            {some && <IconButton dense icon="close" label="Untick all" onPress={onUntick} />}
          </Row>
          <Row style={styles.buttons}>
            <Button
              dense
              variant={some ? 'primary' : 'quiet'}
              icon={HAND_OVER.icon}
              title={`${HAND_OVER.verb} ${some ? ticked.size : 'all'}`}
              style={styles.buttons}
              onPress={() => setZipping(some ? { ids: [...ticked] } : filters)}
            />
            {unchecked && !some && (
              <Button dense title="Start checking" style={styles.buttons} onPress={() => onOpen(unchecked)} />
            )}
          </Row>
        </Pinned>
      )}
      {zipping && <ProofsZipDialog selection={zipping} onClose={() => setZipping(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  ticking: { borderTopColor: colors.accentRule, backgroundColor: colors.panel },
  tally: { flexGrow: 100, flexShrink: 1 },
  words: { flexShrink: 1 },
  buttons: { flexGrow: 1, flexShrink: 1 },
});
