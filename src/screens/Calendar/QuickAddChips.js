import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { NewTemplateChip } from '../../components/NewTemplateChip';
import { useApplyTemplate } from '../../hooks/usePlanning';
import { useActiveTemplateEntries } from '../../hooks/useTemplates';

/** Adds a shift on `date` with one tap on a template. */
export function QuickAddChips({ date }) {
  const { t } = useTranslation();
  const { data: templateEntries = [] } = useActiveTemplateEntries();
  const applyMutation = useApplyTemplate();

  return (
    <ChipRow>
      {templateEntries.map(({ template, workplace }) => (
        <Chip
          key={template.id}
          icon="plus"
          color={workplace.color}
          label={template.calendarLabel || template.name}
          aria-label={t('template.addShift', { name: template.name })}
          onPress={() => applyMutation.mutate({ template, dates: [date] })}
        />
      ))}
      <NewTemplateChip />
    </ChipRow>
  );
}
