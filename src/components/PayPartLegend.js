import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PAY_PART_COLORS } from '../constants/colors';
import { SPACING } from '../constants/tokens';
import { formatYen } from '../formatters/yen';
import { SecondaryText } from './AppText';
import { DotLabel } from './ColorDot';
import { layoutStyles } from './layoutStyles';
import { TwoColumnGrid } from './TwoColumnGrid';

/** The colour, name and amount of each non-zero element of `parts` in `totals`. */
export function PayPartLegend({ parts, totals }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TwoColumnGrid minColumnWidth={136} columnGap={SPACING.lg} rowGap={SPACING.xs}>
      {parts
        .filter((part) => totals[part] > 0)
        .map((part) => (
          <View key={part} accessible style={layoutStyles.splitRow}>
            <DotLabel color={colors[PAY_PART_COLORS[part]]} label={t(`pay.parts.${part}`)} />
            <SecondaryText style={layoutStyles.trailing}>{formatYen(totals[part])}</SecondaryText>
          </View>
        ))}
    </TwoColumnGrid>
  );
}
