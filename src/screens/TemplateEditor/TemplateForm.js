import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, RowCard } from '../../components/Card';
import { DeleteAction } from '../../components/DeleteAction';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useRecordForm } from '../../components/form/useRecordForm';
import { Notice } from '../../components/Notice';
import { MorePayOptions } from '../../components/shiftForm/MorePayOptions';
import {
  BreakField,
  TimeRangeFields,
  WorkplaceField,
} from '../../components/shiftForm/PresetFields';
import {
  parsePresetFormValues,
  toPresetFormValues,
} from '../../components/shiftForm/presetFormValues';
import { templateSchema } from '../../domain/schemas/template';
import { isOvernight } from '../../domain/shiftTime';
import { formatRotationChanges } from '../../formatters/rotation';
import { joinSentences } from '../../formatters/text';
import { useDeleteTemplate, useSaveTemplate } from '../../hooks/useTemplates';
import { NameCard } from './NameCard';

function PayOptionsCard({ workplaces }) {
  const preset = parsePresetFormValues(useWatch());
  const workplace = workplaces.find(({ id }) => id === preset.workplaceId);
  return (
    <RowCard>
      <MorePayOptions rate={workplace} isAlwaysOpen={isOvernight(preset)} />
    </RowCard>
  );
}

export function TemplateForm({ title, initialTemplate, rotations, isStored, workplaces }) {
  const { t } = useTranslation();
  const saveMutation = useSaveTemplate();
  const deleteMutation = useDeleteTemplate();
  const form = useRecordForm({
    schema: templateSchema,
    toRecord: parsePresetFormValues,
    defaultValues: { ...initialTemplate, ...toPresetFormValues(initialTemplate) },
  });

  const deleteAction = (
    <DeleteAction
      label={t('template.delete')}
      title={t('common.deleteTitle', { name: initialTemplate.name })}
      message={joinSentences(
        [
          t('template.deleteKeepsShifts'),
          ...formatRotationChanges([initialTemplate.id], rotations, t),
        ],
        t,
      )}
      onConfirm={() => deleteMutation.mutate(initialTemplate.id)}
    />
  );

  return (
    <EditorScreen
      title={title}
      rightAction={isStored && deleteAction}
      form={form}
      onSubmit={form.handleSubmit((template) => saveMutation.mutate(template))}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess || deleteMutation.isSuccess}
    >
      <NameCard suggestsLabel={!isStored} />
      <Card>
        <WorkplaceField workplaces={workplaces} />
        <TimeRangeFields />
        <BreakField />
      </Card>
      <PayOptionsCard workplaces={workplaces} />
      {isStored && <Notice tone="primary" message={t('template.editNotice')} />}
    </EditorScreen>
  );
}
