import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { ValueRow } from '../../components/ValueRow';
import { MAX_FIXED_FONT_SCALE, SPACING } from '../../constants/tokens';
import { formatPayAssumptions, formatPayBreakdown } from '../../formatters/payBreakdown';
import { formatDuration } from '../../formatters/time';
import { formatYen } from '../../formatters/yen';
import { usePricedShift } from './usePricedShift';

/** Pressing an assumption calls `onEditField(fieldName)`. */
export function EstimateCard({ workplaces, onEditField }) {
  const { t } = useTranslation();
  const pricedShift = usePricedShift(workplaces);
  if (!pricedShift) return null;

  return (
    <Card gap={SPACING.xs}>
      {formatPayBreakdown(pricedShift, t).map(({ part, label, formula, amount }) => (
        <ValueRow key={part} label={label} detail={formula} value={amount} />
      ))}
      {formatPayAssumptions(pricedShift, t).map(({ fieldName, text }) => (
        <Touchable
          key={fieldName}
          onPress={() => onEditField(fieldName)}
          style={[layoutStyles.fullCardWidth, layoutStyles.row, styles.assumption]}
        >
          <SecondaryText style={layoutStyles.fill}>{text}</SecondaryText>
          <AppText variant="labelLarge" color="primary">
            {t('common.change')}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

export function EstimateSummary({ workplaces }) {
  const { t } = useTranslation();
  const pricedShift = usePricedShift(workplaces);
  if (!pricedShift) return <SecondaryText>{t('shiftEditor.noEstimate')}</SecondaryText>;

  const { paidMin, total } = pricedShift.pay;
  return (
    <View accessible>
      <SecondaryText>
        {t('shiftEditor.estimate', { duration: formatDuration(paidMin, t), minutes: paidMin })}
      </SecondaryText>
      <AppText
        variant="headlineMedium"
        color="secondary"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {formatYen(total)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  assumption: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
