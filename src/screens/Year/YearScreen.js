import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackAction } from '../../components/BackAction';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PeriodBanner } from '../../components/PeriodBanner';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getYearRange, isEnterableDate, splitDate } from '../../domain/date';
import { useToday } from '../../hooks/useClock';
import { useYear } from '../../hooks/useYear';
import { IncomeCard } from './IncomeCard';
import { MonthChartCard } from './MonthChartCard';
import { MonthListCard } from './MonthListCard';

export function YearScreen({ navigation }) {
  const { t } = useTranslation();
  const [selectedYear, setSelectedYear] = useState(splitDate(useToday()).year);
  const yearQuery = useYear(selectedYear);

  function createStep(label, year) {
    return {
      label,
      disabled: !isEnterableDate(getYearRange(year).startDate),
      onPress: () => setSelectedYear(year),
    };
  }

  function renderIncome(income) {
    const { year, includesTransport, months } = income;
    const monthsWithPay = months.filter(({ paydays }) => paydays.length > 0);
    return (
      <ScreenScrollView>
        <PeriodBanner
          title={t('date.year', { year })}
          subtitle={t(includesTransport ? 'year.withTransport' : 'year.withoutTransport')}
          previous={createStep(t('year.previous'), selectedYear - 1)}
          next={createStep(t('year.next'), selectedYear + 1)}
        />
        <IncomeCard income={income} onEdit={() => navigation.navigate('YearSettings', { year })} />
        {monthsWithPay.length > 0 ? (
          <>
            <MonthChartCard months={months} />
            <MonthListCard months={monthsWithPay} includesTransport={includesTransport} />
          </>
        ) : (
          <Card>
            <EmptyState
              isCompact
              icon="chart-bar"
              title={t('year.emptyTitle', { year })}
              message={t('year.emptyMessage')}
              action={{ label: t('shift.add'), onPress: () => navigation.navigate('ShiftEditor') }}
            />
          </Card>
        )}
      </ScreenScrollView>
    );
  }

  return (
    <Screen title={t('year.title')} leftAction={<BackAction />}>
      <QueryContent query={yearQuery}>{renderIncome}</QueryContent>
    </Screen>
  );
}
