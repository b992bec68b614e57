import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { space, tones } from '../../../constants/theme';

/** True where there is room for the words alone. */
export const WordsOnly = createContext(false);

/** A few words with their icon, on one line. `firm` keeps them whole while their neighbours shorten. */
export default function ToneLine({ tone = 'neutral', icon, text, firm }) {
  const color = tones[tone].text;
  const wordsOnly = useContext(WordsOnly);
  return (
    <Row gap={space.xs} style={!firm && styles.shrinks}>
      {!wordsOnly && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.shrinks}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
});
