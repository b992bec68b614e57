import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import Sheet from '../overlays/Sheet';
import StopNumber from '../rounds/StopNumber';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const MOST_LISTED = 100;

const inOrder = (a, b) => a.number - b.number || a.label.localeCompare(b.label);

/** The tasks or drivers of a `cluster` that no zoom would part, such as the stops in one building. */
export default function MemberList({ cluster: { of, members }, onChoose, onClose }) {
  const [icon, things] = of === 'driver' ? ['car', 'drivers'] : ['location', 'tasks'];

  function choose(member) {
    onClose();
    onChoose({ ...member, kind: of });
  }

  return (
    <Sheet title={`${members.length} ${things} here`} onClose={onClose}>
      <View>
        {[...members]
          .sort(inOrder)
          .slice(0, MOST_LISTED)
          .map((member) => (
            <Touchable key={member.id} style={styles.row} onPress={() => choose(member)}>
              <StopNumber number={member.number} look={{ color: member.color, icon }} />
              <View style={styles.words}>
                <Text variant="strong">{member.label}</Text>
                {member.detail ? <Text variant="caption">{member.detail}</Text> : null}
              </View>
              <Icon name="chevron-forward" size={18} color={colors.label} />
            </Touchable>
          ))}
      </View>
      {members.length > MOST_LISTED && (
        <Text variant="secondary">And {members.length - MOST_LISTED} more. Search to find one of them.</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1 },
});
