import Dialog from './Dialog';

export default function DiscardDialog({ visible, onDiscard, onKeep, ...words }) {
  return (
    <Dialog
      visible={visible}
      tone="danger"
      icon="trash-outline"
      title="Discard your changes?"
      message="They have not been saved."
      confirm={{ title: 'Discard', onPress: onDiscard }}
      cancelTitle="Keep editing"
      onClose={onKeep}
      {...words}
    />
  );
}
