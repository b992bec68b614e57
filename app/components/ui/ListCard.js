import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Stretch from './Stretch';
import Text from './Text';

/** A list's entry: something `leading`, a title over one line of `detail`, and something `trailing`. */
export default function ListCard({ leading, title, detail, trailing, ...card }) {
  return (
    <Card {...card}>
      <Row gap={space.md}>
        {leading}
        <Row wrap style={styles.words}>
          <Stretch>
            <Text variant="button" numberOfLines={2}>
              {title}
            </Text>
            {detail ? (
              <Text variant="secondary" numberOfLines={1}>
                {detail}
              </Text>
            ) : null}
          </Stretch>
          {trailing}
        </Row>
        {!trailing && <Icon name="chevron-forward" size={18} color={colors.label} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
