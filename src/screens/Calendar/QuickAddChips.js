import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { NewTemplateChip } from '../../components/NewTemplateChip';
import { QueryFailureNotice } from '../../components/QueryContent';
import { useApplyTemplate } from '../../hooks/usePlanning';
import { useActiveTemplateEntries } from '../../hooks/useTemplates';
import { suppressDoubleTap } from '../../stores/interactionStore';

/** Adds a shift on each of `dates` with one tap on a template. */
export function QuickAddChips({ dates }) {
  const { t } = useTranslation();
  const templatesQuery = useActiveTemplateEntries();
  const applyMutation = useApplyTemplate();

  function applyTemplate(template) {
    // The new shift's row appears where the chip was.
    suppressDoubleTap();
    applyMutation.mutate({ template, dates });
  }

  if (templatesQuery.isError) return <QueryFailureNotice query={templatesQuery} />;
  return (
    <ChipRow>
      {templatesQuery.data?.map(({ template, workplace }) => (
        <Chip
          key={template.id}
          icon="plus"
          color={workplace.color}
          label={template.calendarLabel || template.name}
          aria-label={t('template.addShift', { name: template.name })}
          disabled={dates.length === 0}
          onPress={() => applyTemplate(template)}
        />
      ))}
      <NewTemplateChip />
    </ChipRow>
  );
}
