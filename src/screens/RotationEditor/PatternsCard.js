import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { layoutStyles } from '../../components/layoutStyles';
import { SPACING } from '../../constants/tokens';
import { fillPattern, PATTERN_NAMES } from '../../domain/rotationPatterns';
import { showSnackbar } from '../../stores/snackbarStore';

/** Calls `onApply(days, patternLabel)`. */
export function PatternsCard({ templates, onApply }) {
  const { t } = useTranslation();
  // The slot for which the user is choosing a template, with the choices made so far.
  const [openSlot, setOpenSlot] = useState(null);

  function selectPattern(patternName, templateIdsBySlot = {}) {
    const { days, slot, candidates } = fillPattern(patternName, templates, templateIdsBySlot);
    if (days) onApply(days, t(`rotation.patterns.${patternName}`));
    else if (candidates.length === 0) showSnackbar(t('rotation.patternNeedsTemplates'));
    else setOpenSlot({ patternName, templateIdsBySlot, slot, candidates });
  }

  function fillOpenSlot(templateId) {
    selectPattern(openSlot.patternName, {
      ...openSlot.templateIdsBySlot,
      [openSlot.slot]: templateId,
    });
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
      {openSlot && (
        <ChoiceDialog
          title={t(`rotation.slots.${openSlot.slot}`)}
          options={openSlot.candidates.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={fillOpenSlot}
          onDismiss={() => setOpenSlot(null)}
        />
      )}
    </Card>
  );
}
