import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SecondaryText } from '../../components/AppText';
import { DatedShiftRow } from '../../components/DatedShiftRow';
import { layoutStyles } from '../../components/layoutStyles';
import { Tag } from '../../components/Tag';
import { ValueRow } from '../../components/ValueRow';
import { isOvernight } from '../../domain/shiftTime';
import { formatPayAssumptions, formatPayBreakdown } from '../../formatters/payBreakdown';
import { formatTimeRange } from '../../formatters/time';
import { formatYen } from '../../formatters/yen';

export function ShiftBreakdownRow({ pricedShift, showsMonth }) {
  const { t } = useTranslation();
  const { shift, pay } = pricedShift;

  return (
    <DatedShiftRow shift={shift} showsMonth={showsMonth}>
      <View style={layoutStyles.row}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
          <AppText variant="titleSmall" style={layoutStyles.shrink}>
            {formatTimeRange(shift, t)}
          </AppText>
          {isOvernight(shift) && (
            <Tag
              tone="night"
              label={t(shift.is24HourShift ? 'payOptions.is24HourShift' : 'shift.overnight')}
            />
          )}
        </View>
        <AppText variant="titleSmall">{formatYen(pay.total)}</AppText>
      </View>
      {formatPayBreakdown(pricedShift, t).map(({ part, label, formula, amount }) => (
        <ValueRow
          key={part}
          variant="bodySmall"
          color="onSurfaceVariant"
          label={label}
          detail={formula}
          value={amount}
        />
      ))}
      {formatPayAssumptions(pricedShift, t)
        .filter(({ fieldName }) => shift[fieldName] !== null)
        .map(({ fieldName, text }) => (
          <SecondaryText key={fieldName} variant="caption">
            {text}
          </SecondaryText>
        ))}
    </DatedShiftRow>
  );
}
