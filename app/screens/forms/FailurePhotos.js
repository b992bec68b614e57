import { ScrollView, StyleSheet } from 'react-native';
import { PHOTO_RULE_LABELS, photoRule } from '../../../domain/proofs/failurePhotos';
import { FAIL_REASONS } from '../../../domain/tasks/reasons';
import { FieldError } from '../../components/forms/FieldFrame';
import Card from '../../components/ui/Card';
import QueryState from '../../components/ui/QueryState';
import Row from '../../components/ui/Row';
import Segments from '../../components/ui/Segments';
import Stretch from '../../components/ui/Stretch';
import Text from '../../components/ui/Text';
import { space } from '../../constants/theme';
import { useOrgSetting } from '../../services/admin.service';
import { useOrg } from '../../services/directory.service';

const RULES = Object.entries(PHOTO_RULE_LABELS).map(([value, label]) => ({ value, label }));

function ReasonRule({ reason }) {
  const { org, saving, error, save } = useOrgSetting();
  return (
    <Row wrap>
      <Stretch least={130}>
        <Text variant="strong">{FAIL_REASONS[reason]}</Text>
        <FieldError error={error} />
      </Stretch>
      <Stretch least={260}>
        <Segments
          label={FAIL_REASONS[reason]}
          options={RULES}
          value={photoRule(saving ?? org.data, reason)}
          onChange={(rule) => save({ failPhotoRules: { [reason]: rule } })}
        />
      </Stretch>
    </Row>
  );
}

export default function FailurePhotos() {
  return (
    <QueryState query={useOrg()}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="secondary">
          When a task fails, Ask prompts the driver for a photo. With Require they must take one, or say that
          they cannot. Either way, a failure with no photo is accepted and flagged.
        </Text>
        <Card>
          {Object.keys(FAIL_REASONS).map((reason) => (
            <ReasonRule key={reason} reason={reason} />
          ))}
        </Card>
      </ScrollView>
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.lg },
});
