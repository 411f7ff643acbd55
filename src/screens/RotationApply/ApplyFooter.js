import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText, SecondaryText } from '../../components/AppText';
import { layoutStyles } from '../../components/layoutStyles';
import { ScreenFooter } from '../../components/ScreenFooter';
import { countPlanOutcomes } from '../../domain/shiftPlan';
import { formatDateRange } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { useToday } from '../../hooks/useClock';

function PlanSummary({ plan }) {
  const { t } = useTranslation();
  const today = useToday();
  const { days, entries } = plan;
  const { skippedCount, removedCount } = countPlanOutcomes(plan);
  return (
    <>
      <AppText variant="labelLarge">
        {formatDateRange({ startDate: days[0].date, endDate: days.at(-1).date }, t, today)}
      </AppText>
      <SecondaryText>
        {joinDetails(
          t('rotationApply.daysOff', { count: days.length - entries.length }),
          skippedCount > 0 && t('plan.skipped', { count: skippedCount }),
          removedCount > 0 && t('plan.removed', { count: removedCount }),
        )}
      </SecondaryText>
    </>
  );
}

/** `plan` is undefined while it loads or the options are invalid. */
export function ApplyFooter({ plan, isInvalid, isComplete, onApply }) {
  const { t } = useTranslation();
  const count = plan?.changes.upsertedShifts.length ?? 0;
  return (
    <ScreenFooter>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          {plan && <PlanSummary plan={plan} />}
          {isInvalid && (
            <SecondaryText color="error">{t('rotationApply.checkLength')}</SecondaryText>
          )}
        </View>
        <AppButton
          variant="contained"
          label={
            count === 0 ? t('rotationApply.nothingToAdd') : t('rotationApply.addShifts', { count })
          }
          disabled={count === 0 || isComplete}
          onPress={onApply}
          style={layoutStyles.footerButton}
        />
      </View>
    </ScreenFooter>
  );
}
