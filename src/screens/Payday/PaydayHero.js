import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hero, HeroBadge, HeroFigure } from '../../components/Hero';
import { layoutStyles } from '../../components/layoutStyles';
import { formatDate, formatRelativeDay } from '../../formatters/date';
import { formatYen } from '../../formatters/yen';
import { useToday } from '../../hooks/useClock';

/** Returns the date from which every statement of `payday` was moved, or null. */
function getOriginalDate({ paymentDate, statements }) {
  const { scheduledPaymentDate } = statements[0].period;
  const isShared = statements.every(
    ({ period }) => period.scheduledPaymentDate === scheduledPaymentDate,
  );
  return isShared && scheduledPaymentDate !== paymentDate ? scheduledPaymentDate : null;
}

export function PaydayHero({ payday }) {
  const { t } = useTranslation();
  const today = useToday();
  const originalDate = getOriginalDate(payday);

  return (
    <Hero gradient="payday">
      <View style={layoutStyles.splitRow}>
        <AppText variant="labelLarge" color="onHero">
          {formatDate(payday.paymentDate, t, today)}
        </AppText>
        <HeroBadge label={formatRelativeDay(payday.paymentDate, t, today)} />
      </View>
      <HeroFigure>{formatYen(payday.totals.total)}</HeroFigure>
      <View>
        <AppText color="onHero">{t('payday.estimatedTotal')}</AppText>
        {originalDate && (
          <AppText variant="bodySmall" color="onHero">
            {t('payday.moved', { date: formatDate(originalDate, t) })}
          </AppText>
        )}
      </View>
    </Hero>
  );
}
