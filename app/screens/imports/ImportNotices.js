import { useState } from 'react';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import Stretch from '../../components/ui/Stretch';
import Text from '../../components/ui/Text';
import { countWords } from '../../components/ui/words';
import { colors } from '../../constants/theme';
import DaySheet from '../tracking/board/DaySheet';
import { columnName } from './Columns';
import { dayWords, leftWords, tallyWords } from './importWords';

function Question({ question: { about, message, choices = [] }, settings }) {
  return (
    <Card role="group" aria-label="Question" color={colors.accent}>
      <Text variant="button" role="status">
        {message}
      </Text>
      {choices.length > 0 && (
        <Row wrap>
          {choices.map(({ value, label }) => (
            <Button
              key={value}
              compact
              variant="secondary"
              title={label}
              disabled={settings.isPending}
              onPress={() => settings.mutate({ [about]: value })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

function Undated({ file, settings }) {
  const [choosing, setChoosing] = useState(false);
  function choose(date) {
    setChoosing(false);
    settings.mutate({ date });
  }
  return (
    <Row wrap>
      <Stretch least={160}>
        <Text variant="secondary">
          {countWords(file.undated, 'order has no date, so it is', 'orders have no date, so they are')} for{' '}
          <Text variant="strong">{dayWords(file.date)}</Text>.
        </Text>
      </Stretch>
      <Button
        dense
        variant="quiet"
        icon="calendar-outline"
        title="Change day"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <DaySheet
          day={file.date}
          confirmTitle="Use this day"
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

function Unused({ columns }) {
  const names = columns.flatMap((column, at) =>
    column.field || !column.samples.length ? [] : columnName(column, at),
  );
  if (names.length === 0) return null;
  return (
    <Text variant="caption" numberOfLines={2}>
      {countWords(names.length, 'column is', 'columns are')} not imported: {names.join(', ')}
    </Text>
  );
}

/** What the import asks or assumes before it is committed, and what it did afterwards. */
export default function ImportNotices({ file, settings }) {
  if (file.problem) return <Notice tone="danger" title="The import stopped" message={file.problem} />;
  if (file.state === 'working') return null;
  if (file.state === 'committed') {
    const left =
      file.needsAction && `Left behind: ${leftWords(file)}. The board lists this file under Needs action.`;
    return <Notice tone="success" title={`Imported: ${tallyWords(file) || 'nothing'}`} message={left} />;
  }
  // An answer may settle the later questions.
  const [question] = file.questions;
  if (question) return <Question {...{ question, settings }} />;
  return (
    <>
      {file.undated > 0 && <Undated {...{ file, settings }} />}
      <Unused columns={file.columns} />
    </>
  );
}
