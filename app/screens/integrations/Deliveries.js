import { useState } from 'react';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Pill from '../../components/ui/Pill';
import QueryState from '../../components/ui/QueryState';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import Segments from '../../components/ui/Segments';
import Stretch from '../../components/ui/Stretch';
import Text from '../../components/ui/Text';
import { momentWords } from '../../components/ui/words';
import { useDeliveries } from '../../services/integrations.service';
import SendButton from './SendButton';
import { typeWords } from './webhookWords';

const STATES = {
  waiting: { label: 'Waiting', tone: 'warning' },
  delivered: { label: 'Delivered', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

const FILTERS = [
  { value: null, label: 'All', empty: 'Nothing yet. Send a test to try the address.' },
  { value: 'waiting', label: 'Waiting', empty: 'Nothing is waiting.' },
  { value: 'failed', label: 'Failed', empty: 'Nothing has failed.' },
];

function timeWords({ createdAt, tries, nextTryAt }) {
  const next = nextTryAt && (tries > 0 ? `next try ${momentWords(nextTryAt)}` : 'behind an earlier event');
  return [momentWords(createdAt), tries > 1 && `${tries} tries`, next].filter(Boolean).join(' · ');
}

function Delivery({ webhook, delivery }) {
  const { id, type, taskTitle, state, problem } = delivery;
  return (
    <Card flush testID="delivery">
      <Row wrap>
        <Stretch>
          <Text variant="strong">{[typeWords(type), taskTitle].filter(Boolean).join(': ')}</Text>
          <Text variant="caption">{timeWords(delivery)}</Text>
        </Stretch>
        <Pill {...STATES[state]} />
      </Row>
      {problem && (
        <Row wrap>
          <Stretch>
            <Text variant="secondary">{problem}</Text>
          </Stretch>
          <SendButton
            webhook={webhook}
            action={`deliveries/${id}/retry`}
            variant="link"
            icon="refresh"
            title="Retry"
          />
        </Row>
      )}
    </Card>
  );
}

export default function Deliveries({ webhook }) {
  const [state, setState] = useState(null);
  const query = useDeliveries(webhook.id, state);
  const retryAll = webhook.waiting + webhook.failed > 1 && (
    <SendButton webhook={webhook} action="retry" icon="refresh" title="Retry all" />
  );
  return (
    <Section title="Deliveries" hint="Tried for three days, and listed for 30." trailing={retryAll}>
      <Segments label="Show" options={FILTERS} value={state} onChange={setState} />
      <QueryState query={query}>
        {(deliveries) =>
          deliveries.map((each) => <Delivery key={each.id} webhook={webhook} delivery={each} />)
        }
      </QueryState>
      {query.data?.length === 0 && (
        <Text variant="secondary">{FILTERS.find(({ value }) => value === state).empty}</Text>
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          title="Show older"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
