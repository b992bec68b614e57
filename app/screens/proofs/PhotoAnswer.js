import { useState } from 'react';
import { View } from 'react-native';
import { photoRequestNotice } from '../../../domain/proofs/photoRequests';
import Screen from '../../components/frame/Screen';
import AdditionFields from '../../components/proofs/AdditionFields';
import { describeRequest } from '../../components/proofs/proofWords';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Notice from '../../components/ui/Notice';
import QueryState, { Loading } from '../../components/ui/QueryState';
import Text from '../../components/ui/Text';
import { useAddition, usePhotoRequests } from '../../services/additions.service';
import { goBack, goHome } from '../../services/navigation.service';
import { showToast } from '../../stores/toasts';

const TITLE = 'Another photo';

function Answer({ request }) {
  const addition = useAddition(request, () => {
    showToast('Added to the proof', { tone: 'success' });
    goBack();
  });
  const roll = { ...addition.roll, subject: photoRequestNotice(request).body };
  return (
    <Screen title={TITLE} footer={<Button title="Send to the office" {...addition.submitting} />}>
      <View>
        <Text variant="button">{request.customerName}</Text>
        <Text variant="secondary">{request.address}</Text>
      </View>
      <Notice icon="camera-outline" message={describeRequest(request)} />
      {addition.loaded && (
        <AdditionFields
          addition={{ ...addition, roll }}
          startInCamera={roll.photos.length === 0}
          noteHint="If you cannot take the photo, say why."
        />
      )}
    </Screen>
  );
}

export default function PhotoAnswer({ route }) {
  const { podId } = route.params;
  const { query, unanswered } = usePhotoRequests();
  const open = unanswered.find((each) => each.podId === podId);
  // The camera stays open if the office withdraws its request meanwhile.
  const [request, setRequest] = useState(open);
  if (open && open !== request) setRequest(open);
  if (request?.podId === podId) return <Answer key={podId} request={request} />;
  return (
    <Screen title={TITLE}>
      <QueryState query={query}>
        {query.isFetching ? (
          <Loading />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            title="No photo is wanted now"
            hint="You have answered, or the office has withdrawn its request."
            action={{ title: 'Back to tasks', onPress: goHome }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
