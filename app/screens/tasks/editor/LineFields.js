import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatMoney, hasOneCurrency, totalCost } from '../../../../domain/money';
import { MAX_COSTS, MAX_STEPS, MAX_STOCK_LINES } from '../../../../domain/tasks/schemas';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import { FieldError } from '../../../components/forms/FieldFrame';
import FormField from '../../../components/forms/FormField';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Section from '../../../components/ui/Section';
import CostFields, { readCost } from '../../../components/tasks/CostFields';
import FieldPair from '../../../components/forms/FieldPair';
import Text from '../../../components/ui/Text';
import useRoom from '../../../components/ui/useRoom';
import { colors, space } from '../../../constants/theme';
import { useUsualCurrency } from '../../../services/currency.service';

// The button moves beneath the lines once there are some, so that it stays beside the last one typed.
function Lines({ title, addTitle, count, most, onAdd, summary, children }) {
  const beneath = useRoom().cramped || count > 0;
  const add = (
    <Button
      variant="secondary"
      compact
      icon="add"
      title={addTitle}
      disabled={count >= most}
      onPress={onAdd}
    />
  );
  return (
    <Section title={title} trailing={!beneath && add}>
      {children}
      {beneath && (
        <Row spread wrap>
          {add}
          {summary}
        </Row>
      )}
    </Section>
  );
}

function RemoveButton({ title, onPress }) {
  return (
    <IconButton
      icon="trash-outline"
      label={`Remove ${title.toLowerCase()}`}
      color={colors.label}
      onPress={onPress}
    />
  );
}

function LineCard({ title, onRemove, children }) {
  return (
    <Card>
      <Row spread style={styles.cardTitle}>
        <Text variant="strong">{title}</Text>
        <RemoveButton title={title} onPress={onRemove} />
      </Row>
      {children}
    </Card>
  );
}

export function StepFields({ control }) {
  const { fields, insert, remove, swap } = useFieldArray({ control, name: 'steps' });
  const full = fields.length >= MAX_STEPS;
  const addAt = (index) => insert(index, { text: '' }, { focusName: `steps.${index}.text` });
  return (
    <Lines
      title="Steps"
      addTitle="Add step"
      count={fields.length}
      most={MAX_STEPS}
      onAdd={() => addAt(fields.length)}
    >
      {fields.map(({ id }, index) => (
        <Row key={id} gap={0} style={styles.top}>
          <FormField
            control={control}
            name={`steps.${index}.text`}
            label={`Step ${index + 1}`}
            hideLabel
            placeholder={`Step ${index + 1}`}
            returnKeyType="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => !full && addAt(index + 1)}
            style={styles.wide}
          />
          <IconButton
            icon="arrow-up"
            label={`Move step ${index + 1} up`}
            color={colors.label}
            disabled={index === 0}
            onPress={() => swap(index, index - 1)}
          />
          <RemoveButton title={`Step ${index + 1}`} onPress={() => remove(index)} />
        </Row>
      ))}
    </Lines>
  );
}

export function StockFields({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'stock' });
  const add = () =>
    append(
      { sku: '', barcode: '', description: '', expectedQty: '1' },
      { focusName: `stock.${fields.length}.sku` },
    );
  return (
    <Lines title="Stock" addTitle="Add item" count={fields.length} most={MAX_STOCK_LINES} onAdd={add}>
      {fields.map(({ id }, index) => {
        const title = `Item ${index + 1}`;
        const field = (name, label) => ({
          control,
          label,
          name: `stock.${index}.${name}`,
          'aria-label': `${title} ${label.toLowerCase()}`,
        });
        return (
          <LineCard key={id} title={title} onRemove={() => remove(index)}>
            <FieldPair least={100}>
              <FormField {...field('sku', 'SKU')} autoCapitalize="characters" autoCorrect={false} />
              <FormField {...field('expectedQty', 'Quantity')} inputMode="numeric" selectTextOnFocus />
            </FieldPair>
            <FieldPair least={180}>
              <FormField {...field('description', 'Description')} />
              <FormField
                {...field('barcode', 'Barcode')}
                placeholder="If it is not the SKU"
                autoCapitalize="none"
                autoCorrect={false}
              />
            </FieldPair>
          </LineCard>
        );
      })}
    </Lines>
  );
}

function CostTotal({ control, driverCosts }) {
  const costs = useWatch({ control, name: 'costs' })
    .map(readCost)
    .filter((cost) => !cost.error)
    .concat(driverCosts);
  if (costs.length === 0 || !hasOneCurrency(costs)) return null;
  return <Text variant="strong">Total {formatMoney(totalCost(costs))}</Text>;
}

export function CostLines({ form: { control, getValues }, driverCosts, error }) {
  const usualCurrency = useUsualCurrency();
  const { fields, append, remove } = useFieldArray({ control, name: 'costs' });
  function add() {
    const currency = [...getValues('costs'), ...driverCosts][0]?.currency ?? usualCurrency;
    append({ label: '', amount: '', currency }, { focusName: `costs.${fields.length}.label` });
  }
  return (
    <Lines
      title="Costs"
      addTitle="Add cost"
      count={fields.length}
      most={MAX_COSTS}
      onAdd={add}
      summary={<CostTotal control={control} driverCosts={driverCosts} />}
    >
      {fields.map(({ id }, index) => (
        <LineCard key={id} title={`Cost ${index + 1}`} onRemove={() => remove(index)}>
          <CostFields control={control} list="costs" row={index} title={`Cost ${index + 1}`} />
        </LineCard>
      ))}
      {driverCosts.map((cost) => (
        <Text key={cost.id} variant="secondary">
          Added by {cost.addedByName ?? 'a driver'}: {cost.label}, {formatMoney(cost)}
        </Text>
      ))}

      <FieldError error={error} />
    </Lines>
  );
}

const styles = StyleSheet.create({
  cardTitle: { marginVertical: -space.md, marginRight: -space.md },
  top: { alignItems: 'flex-start' },
  wide: { flex: 1 },
});
