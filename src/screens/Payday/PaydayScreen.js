import { useTranslation } from 'react-i18next';
import { SecondaryText } from '../../components/AppText';
import { BackAction } from '../../components/BackAction';
import { EmptyState } from '../../components/EmptyState';
import { ExportAction } from '../../components/ExportAction';
import { layoutStyles } from '../../components/layoutStyles';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { formatDate } from '../../formatters/date';
import { usePaydayDetail } from '../../hooks/usePayday';
import { PaydayList } from './PaydayList';
import { PayslipCard } from './PayslipCard';

export function PaydayScreen({ route }) {
  const { t } = useTranslation();
  const { paymentDate } = route.params;
  const paydayQuery = usePaydayDetail(paymentDate);

  const footer = (
    <ScreenFooter>
      <SecondaryText variant="caption" style={layoutStyles.centeredText}>
        {t('pay.estimateNotice')}
      </SecondaryText>
    </ScreenFooter>
  );

  function renderDetail({ payday, payslipEntries }) {
    if (payday) return <PaydayList payday={payday} payslipEntries={payslipEntries} />;
    // A payslip outlives its payday when the shifts are deleted or the pay schedule changes.
    return (
      <ScreenScrollView>
        {payslipEntries.length > 0 ? (
          <PayslipCard paymentDate={paymentDate} payslipEntries={payslipEntries} />
        ) : (
          <EmptyState
            icon="cash-remove"
            title={t('payday.emptyTitle', { date: formatDate(paymentDate, t) })}
            message={t('payday.emptyMessage')}
          />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      title={t('payday.title')}
      leftAction={<BackAction />}
      rightAction={
        <ExportAction
          selection={{
            range: { startDate: paymentDate, endDate: paymentDate },
            workplaceId: null,
            isByPaymentDate: true,
          }}
        />
      }
      footer={footer}
    >
      <QueryContent query={paydayQuery}>{renderDetail}</QueryContent>
    </Screen>
  );
}
