import Checkbox from '../../../components/forms/Checkbox';
import Notice from '../../../components/ui/Notice';

const WHAT_TO_SHOW = {
  customer_absent: 'Show the door, and any card that you left.',
  damaged: 'Show the damage.',
};

/** For a failure that has no photo yet, under the organisation's `rule` for its reason. */
export default function FailurePhotoPrompt({ rule, reason, noPhoto, onChange }) {
  if (rule === 'optional') return null;
  const required = rule === 'require';
  return (
    <>
      <Notice
        tone="warning"
        icon="camera-outline"
        title={required ? 'A photo is required' : 'The office asks for a photo'}
        message={`${WHAT_TO_SHOW[reason] ?? 'Show what stopped you.'} Without a photo the failure is flagged.`}
      />
      {required && (
        <Checkbox
          label="I cannot take a photo"
          value={noPhoto}
          onChange={(ticked) => onChange({ noPhoto: ticked })}
        />
      )}
    </>
  );
}
