import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { REPORT_TITLES } from '../../../domain/reports/kinds';
import PagedTable from '../../components/table/PagedTable';
import { deskSizes } from '../../components/ui/deskSizes';
import EmptyState from '../../components/ui/EmptyState';
import QueryState from '../../components/ui/QueryState';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { colors, space } from '../../constants/theme';
import ReportCard from './ReportCard';
import { REPORT_TABLES } from './reportTables';

function withOwnButton(column, nameOf, go) {
  const cell = (item) => (
    <Touchable
      aria-label={`${nameOf(item)}, ${column.title}: ${column.cell(item)}`}
      onPress={() => column.open(item, go)}
      style={styles.figure}
    >
      <Text variant="cell" numberOfLines={1} style={styles.underlined}>
        {column.cell(item)}
      </Text>
    </Touchable>
  );
  return column.open ? { ...column, cell } : column;
}

/** One kind of `report`, from `useReport`. Keep `go` constant. */
export default function ReportTable({ kind, report, go, ...list }) {
  const table = REPORT_TABLES[kind];
  const { data } = report;
  const items = useMemo(
    () => data?.items.map((item) => ({ ...item, id: table.idOf(item) })) ?? [],
    [data, table],
  );
  const drawing = useMemo(
    () => ({
      columns: table.columns.map((column) => withOwnButton(column, table.columns[0].cell, go)),
      card: (item) => <ReportCard {...{ table, item, go }} />,
    }),
    [table, go],
  );
  const foot = items.length > 0 && table.note && (
    <View style={styles.foot}>
      {table.total && <Text variant="strong">In all: {table.total(items)}</Text>}
      <Text variant="caption">{table.note}</Text>
    </View>
  );
  return (
    <PagedTable
      {...{ ...list, ...drawing, items }}
      label={REPORT_TITLES[kind]}
      query={report}
      moreTitle="Show more"
      onOpen={(item) => table.open(item, go)}
      footer={foot}
      empty={
        <QueryState query={report}>
          <EmptyState
            icon="bar-chart-outline"
            title="Nothing in these days"
            hint="A task counts on the day that it finished. The arrows above lead to other days."
          />
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    minWidth: deskSizes.row,
    minHeight: deskSizes.row - 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  underlined: { textDecorationLine: 'underline', textDecorationColor: colors.controlBorder },
  foot: { gap: space.xs, paddingHorizontal: space.xs },
});
