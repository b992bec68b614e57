import { StyleSheet } from 'react-native';
import Button from '../../components/ui/Button';
import ProgressBar from '../../components/ui/ProgressBar';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useIsWide from '../../components/ui/useIsWide';
import { space } from '../../constants/theme';
import { STAGE_WORDS } from './importWords';

/** The work under way, or the `next` step. A desk also has room for the other `actions`. */
export default function ImportFooter({ file, next: { hint, other, ...main }, actions, guarded }) {
  const wide = useIsWide();
  if (file.stage) return <ProgressBar label={STAGE_WORDS[file.stage]} progress={file.progress} />;
  const stepOf = (step) => ({ ...step, style: !wide && styles.fill, onPress: () => guarded(step.onPress) });
  return (
    <Row wrap>
      {wide && actions.map((action) => <Button key={action.icon} dense variant="quiet" {...action} />)}
      {(wide || Boolean(hint)) && (
        <Text variant={wide ? 'secondary' : 'caption'} style={wide ? styles.beside : styles.above}>
          {hint}
        </Text>
      )}
      {other && <Button variant="secondary" {...stepOf(other)} />}
      <Button {...stepOf(main)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  beside: { flex: 1, textAlign: 'right', paddingRight: space.sm },
  above: { width: '100%', textAlign: 'center' },
});
