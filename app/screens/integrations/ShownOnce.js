import CopyField from '../../components/forms/CopyField';
import Notice from '../../components/ui/Notice';

export default function ShownOnce({ advice, ...field }) {
  return (
    <>
      <Notice tone="warning" title="Copy it now: it is shown only once" message={advice} />
      <CopyField multiline {...field} />
    </>
  );
}
