import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatSpan } from '../../../../domain/tracking/wording';
import { formatDistance } from '../../../components/tasks/formatting';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import Stretch from '../../../components/ui/Stretch';
import Text from '../../../components/ui/Text';
import { sizes } from '../../../constants/theme';
import Line from './Line';

const stepLength = (km) => (km < 0.995 ? `${Math.max(1, Math.round(km * 100)) * 10} m` : formatDistance(km));

function whyNoRoad({ loading, error }) {
  if (loading) return 'Finding the road…';
  return error ? 'The road will show when the server can be reached.' : 'The map has no road to this task.';
}

/** How long a road is, with its turns a tap away. */
export default function Turns({ road, approximate, ...request }) {
  const [open, setOpen] = useState(false);
  if (!road) {
    return (
      <Row style={styles.summary}>
        <Stretch>
          <Text variant="secondary">{whyNoRoad(request)}</Text>
        </Stretch>
      </Row>
    );
  }
  const time = formatSpan(Math.max(1, Math.round(road.minutes)) * 60_000);
  return (
    <>
      <Row spread wrap style={styles.summary}>
        <Stretch>
          <Text variant="strong">{`${time} · ${formatDistance(road.distanceKm, approximate)} by road`}</Text>
        </Stretch>
        <Button
          compact
          variant="link"
          icon={open ? 'chevron-up' : 'chevron-down'}
          title="Turns"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <Card>
          {road.steps.map(({ text, distanceKm }, index) => (
            <Line key={index} title={text}>
              {distanceKm > 0 && <Text variant="secondary">{stepLength(distanceKm)}</Text>}
            </Line>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.target },
});
