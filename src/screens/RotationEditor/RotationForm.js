import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DeleteAction } from '../../components/DeleteAction';
import { EditorScreen } from '../../components/form/EditorScreen';
import { TextField } from '../../components/form/TextField';
import { setFormValues, useRecordForm } from '../../components/form/useRecordForm';
import { rotationSchema } from '../../domain/schemas/rotation';
import { filterActiveEntries } from '../../domain/template';
import { useDeleteRotation, useSaveRotation } from '../../hooks/useRotations';
import { DaysCard } from './DaysCard';
import { PatternsCard } from './PatternsCard';

export function RotationForm({ title, initialRotation, isStored, templateEntries }) {
  const { t } = useTranslation();
  const saveMutation = useSaveRotation();
  const deleteMutation = useDeleteRotation();
  const form = useRecordForm({ schema: rotationSchema, defaultValues: initialRotation });
  const [suggestedNames, setSuggestedNames] = useState(['']);
  const activeTemplates = filterActiveEntries(templateEntries).map(({ template }) => template);

  function applyPattern(days, patternLabel) {
    setFormValues(form, { days });
    if (!suggestedNames.includes(form.getValues('name'))) return;
    setFormValues(form, { name: patternLabel });
    setSuggestedNames([...suggestedNames, patternLabel]);
  }

  const deleteAction = (
    <DeleteAction
      label={t('rotation.delete')}
      title={t('common.deleteTitle', { name: initialRotation.name })}
      message={t('rotation.deleteMessage')}
      onConfirm={() => deleteMutation.mutate(initialRotation.id)}
    />
  );

  return (
    <EditorScreen
      title={title}
      rightAction={isStored && deleteAction}
      form={form}
      onSubmit={form.handleSubmit((rotation) => saveMutation.mutate(rotation))}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess || deleteMutation.isSuccess}
    >
      <Card>
        {/* The input is uncontrolled, so it shows a suggested name only by remounting. */}
        <TextField key={suggestedNames.length} name="name" label={t('rotation.name')} />
      </Card>
      <DaysCard templateEntries={templateEntries} />
      {activeTemplates.length > 0 && (
        <PatternsCard templates={activeTemplates} onApply={applyPattern} />
      )}
    </EditorScreen>
  );
}
