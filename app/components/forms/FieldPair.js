import { Children } from 'react';
import { space } from '../../constants/theme';
import Row from '../ui/Row';
import Stretch from '../ui/Stretch';

/** Fields side by side where each has `least` pixels, and stacked where not. */
export default function FieldPair({ least = 240, children }) {
  return (
    <Row wrap gap={space.md} style={{ alignItems: 'stretch' }}>
      {Children.map(children, (field) => (
        <Stretch least={least}>{field}</Stretch>
      ))}
    </Row>
  );
}
