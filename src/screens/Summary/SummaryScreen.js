import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { ExportAction } from '../../components/ExportAction';
import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useSummary } from '../../hooks/useSummary';
import { SummaryHeader } from './SummaryHeader';
import { SummaryList } from './SummaryList';

const YEAR_BUTTON_WIDTH = 60;

function toExportSelection({ kind, range, workplaceId }) {
  return { range, workplaceId, isByPaymentDate: kind === 'paymentMonth' };
}

export function SummaryScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({ mode: 'payPeriod', workplaceId: null, cursorDate: null });
  const summaryQuery = useSummary(filter);

  function updateFilter(changedFilter) {
    setFilter({ ...filter, cursorDate: null, paidFromDate: null, ...changedFilter });
  }

  function renderSummary(summary) {
    if (summary.workplaces.length === 0) return <NoWorkplaceState />;
    return (
      <SummaryList
        summary={summary}
        header={<SummaryHeader summary={summary} mode={filter.mode} onChange={updateFilter} />}
      />
    );
  }

  return (
    <Screen
      title={t('tabs.Summary')}
      leftAction={
        summaryQuery.data && <ExportAction selection={toExportSelection(summaryQuery.data)} />
      }
      hasAdSlot
      actionWidth={YEAR_BUTTON_WIDTH}
      rightAction={
        <AppButton label={t('year.title')} onPress={() => navigation.navigate('Year')} />
      }
    >
      <QueryContent query={summaryQuery}>{renderSummary}</QueryContent>
    </Screen>
  );
}
