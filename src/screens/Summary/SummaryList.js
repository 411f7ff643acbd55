import { StyleSheet } from 'react-native';
import { CardSegment, getSegmentPosition } from '../../components/CardSegment';
import { ScreenList } from '../../components/ScreenList';
import { SPACING } from '../../constants/tokens';
import { spansMultipleMonths } from '../../domain/date';
import { getWorkRange } from '../../domain/paydays';
import { ShiftRow, StatementRow } from './SummaryRows';

function toListItems({ statements, pricedShifts }) {
  const showsMonth = statements.length > 0 && spansMultipleMonths(getWorkRange(statements));
  return [
    ...statements.map((statement, index) => ({
      type: 'statement',
      key: statement.key,
      statement,
      ...getSegmentPosition(index, statements),
    })),
    ...pricedShifts.map((pricedShift, index) => ({
      type: 'shift',
      key: pricedShift.shift.id,
      pricedShift,
      showsMonth,
      ...getSegmentPosition(index, pricedShifts),
    })),
  ];
}

function renderItem({ item }) {
  return (
    <CardSegment
      isFirst={item.isFirst}
      isLast={item.isLast}
      style={item.isFirst && styles.firstSegment}
    >
      {item.type === 'statement' ? (
        <StatementRow statement={item.statement} showsAmount={!(item.isFirst && item.isLast)} />
      ) : (
        <ShiftRow pricedShift={item.pricedShift} showsMonth={item.showsMonth} />
      )}
    </CardSegment>
  );
}

export function SummaryList({ summary, header }) {
  return (
    <ScreenList
      header={header}
      data={toListItems(summary)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  firstSegment: { marginTop: SPACING.md },
});
