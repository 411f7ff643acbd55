import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { setFormValues } from '../../components/form/useRecordForm';
import {
  parsePresetFormValues,
  toPresetFormValues,
} from '../../components/shiftForm/presetFormValues';
import { adaptPresetToDate } from '../../domain/rates';
import { hasEqualPreset, listRecentPresets } from '../../domain/template';
import { formatTimeRange } from '../../formatters/time';

/** Loads a template, or the times of a recent shift, into the form. */
export function PresetChips({ templates, recentShifts, workplaces }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const currentPreset = parsePresetFormValues(useWatch());
  const options = [
    ...templates.map((template) => ({
      preset: template,
      templateId: template.id,
      label: template.calendarLabel || template.name,
    })),
    ...listRecentPresets(recentShifts, templates).map((shift) => ({
      preset: shift,
      templateId: null,
      label: formatTimeRange(shift, t),
    })),
  ];
  if (options.length === 0) return null;

  return (
    <ChipRow>
      {options.map(({ preset, templateId, label }) => (
        <Chip
          key={preset.id}
          label={label}
          color={workplaces.find(({ id }) => id === preset.workplaceId).color}
          isSelected={hasEqualPreset(preset, currentPreset)}
          accessibilityHint={t('shiftEditor.loadPresetHint')}
          onPress={() =>
            setFormValues(form, {
              ...toPresetFormValues(adaptPresetToDate(preset, workplaces, currentPreset.date)),
              templateId,
            })
          }
        />
      ))}
    </ChipRow>
  );
}
