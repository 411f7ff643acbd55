import { CardSegment, getSegmentPosition } from '../../components/CardSegment';
import { ScreenList } from '../../components/ScreenList';
import { spansMultipleMonths } from '../../domain/date';
import { PaydayHero } from './PaydayHero';
import { PayslipCard } from './PayslipCard';
import { ShiftBreakdownRow } from './ShiftBreakdownRow';
import { StatementCard } from './StatementCard';

function toListItems(statement) {
  const { key, period, pricedShifts } = statement;
  const shiftItems = pricedShifts.map((pricedShift, index) => ({
    type: 'shift',
    key: pricedShift.shift.id,
    pricedShift,
    showsMonth: spansMultipleMonths(period),
    ...getSegmentPosition(index, pricedShifts),
  }));
  return [{ type: 'statement', key, statement }, ...shiftItems];
}

function renderItem({ item }) {
  if (item.type === 'statement') return <StatementCard statement={item.statement} />;
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <ShiftBreakdownRow pricedShift={item.pricedShift} showsMonth={item.showsMonth} />
    </CardSegment>
  );
}

export function PaydayList({ payday, payslipEntries }) {
  return (
    <ScreenList
      header={
        <>
          <PaydayHero payday={payday} />
          <PayslipCard paymentDate={payday.paymentDate} payslipEntries={payslipEntries} />
        </>
      }
      data={payday.statements.flatMap(toListItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
    />
  );
}
