import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { layoutStyles } from '../../components/layoutStyles';
import { SPACING } from '../../constants/tokens';
import { fillPattern, PATTERN_NAMES } from '../../domain/rotationPatterns';
import { showSnackbar } from '../../stores/snackbarStore';

/** Calls `onApply(days, patternLabel)`. */
export function PatternsCard({ templates, onApply }) {
  const { t } = useTranslation();

  function selectPattern(patternName) {
    const days = fillPattern(patternName, templates);
    if (days) onApply(days, t(`rotation.patterns.${patternName}`));
    else showSnackbar(t('rotation.patternNeedsTemplates'));
  }

  return (
    <Card title={t('rotation.patternsTitle')} gap={SPACING.xs}>
      <SecondaryText>{t('rotation.patternsHelp')}</SecondaryText>
      <View style={layoutStyles.wrappingRow}>
        {PATTERN_NAMES.map((patternName) => (
          <Chip
            key={patternName}
            label={t(`rotation.patterns.${patternName}`)}
            onPress={() => selectPattern(patternName)}
          />
        ))}
      </View>
    </Card>
  );
}
