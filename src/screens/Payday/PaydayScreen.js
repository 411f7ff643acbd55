import { useTranslation } from 'react-i18next';
import { SecondaryText } from '../../components/AppText';
import { BackAction } from '../../components/BackAction';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { formatDate } from '../../formatters/date';
import { usePayday } from '../../hooks/usePayday';
import { PaydayList } from './PaydayList';

export function PaydayScreen({ route }) {
  const { t } = useTranslation();
  const { paymentDate } = route.params;
  const paydayQuery = usePayday(paymentDate);

  const footer = (
    <ScreenFooter>
      <SecondaryText variant="caption" style={layoutStyles.centeredText}>
        {t('pay.estimateNotice')}
      </SecondaryText>
    </ScreenFooter>
  );
  const emptyState = (
    <ScreenScrollView>
      <EmptyState
        icon="cash-remove"
        title={t('payday.emptyTitle', { date: formatDate(paymentDate, t) })}
        message={t('payday.emptyMessage')}
      />
    </ScreenScrollView>
  );

  return (
    <Screen title={t('payday.title')} leftAction={<BackAction />} footer={footer}>
      <QueryContent query={paydayQuery}>
        {(payday) => (payday ? <PaydayList payday={payday} /> : emptyState)}
      </QueryContent>
    </Screen>
  );
}
