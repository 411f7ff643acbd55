import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SecondaryText } from '../../components/AppText';
import { RotationGrid } from '../../components/calendar/RotationGrid';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { FieldContainer } from '../../components/form/FieldContainer';
import { useFormField } from '../../components/form/useFormField';
import { layoutStyles } from '../../components/layoutStyles';
import { NewTemplateChip } from '../../components/NewTemplateChip';
import { NoTemplateState } from '../../components/NoTemplateState';
import { SPACING } from '../../constants/tokens';
import { replaceAtIndex } from '../../domain/collections';
import { MAX_ROTATION_DAYS } from '../../domain/schemas/rotation';
import { filterActiveEntries } from '../../domain/template';
import { formatRotationCycle } from '../../formatters/rotation';

export function DaysCard({ templateEntries }) {
  const { t } = useTranslation();
  const { value: days, onChange, errorMessage, containerRef } = useFormField('days');
  const [editedIndex, setEditedIndex] = useState(null);
  const templateOptions = filterActiveEntries(templateEntries).map(({ template, workplace }) => ({
    value: template.id,
    label: template.name,
    color: workplace.color,
  }));
  const dayOptions = [...templateOptions, { value: null, label: t('rotation.off') }];
  const isFull = days.length === MAX_ROTATION_DAYS;

  function removeEditedDay() {
    setEditedIndex(null);
    onChange(days.filter((templateId, index) => index !== editedIndex));
  }

  if (templateOptions.length === 0 && days.length === 0) {
    return (
      <Card>
        <FieldContainer containerRef={containerRef} errorMessage={errorMessage}>
          <NoTemplateState isCompact message={t('rotation.needsTemplate')} />
        </FieldContainer>
      </Card>
    );
  }

  // The chips precede the grid, so that they do not move while days are appended.
  return (
    <Card
      title={t('rotation.days')}
      accessory={days.length > 0 && <SecondaryText>{formatRotationCycle(days, t)}</SecondaryText>}
      gap={SPACING.sm}
    >
      <SecondaryText>
        {t(isFull ? 'validation.rotationLength' : 'rotation.appendHelp')}
      </SecondaryText>
      <View style={layoutStyles.wrappingRow}>
        {dayOptions.map(({ value, label, color }) => (
          <Chip
            key={String(value)}
            icon="plus"
            label={label}
            color={color}
            disabled={isFull}
            onPress={() => onChange([...days, value])}
          />
        ))}
        <NewTemplateChip />
      </View>
      <FieldContainer
        containerRef={containerRef}
        errorMessage={errorMessage}
        helpText={days.length > 0 && t('rotation.editHelp')}
      >
        <RotationGrid days={days} templateEntries={templateEntries} onPressDay={setEditedIndex} />
      </FieldContainer>
      {editedIndex !== null && (
        <ChoiceDialog
          title={t('rotation.dayNumber', { number: editedIndex + 1 })}
          options={dayOptions}
          value={days[editedIndex]}
          actions={[
            { label: t('rotation.removeDay'), variant: 'destructive', onPress: removeEditedDay },
          ]}
          onChange={(selectedId) => onChange(replaceAtIndex(days, editedIndex, selectedId))}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
