import { useTranslation } from 'react-i18next';
import { RotationGrid } from '../../components/calendar/RotationGrid';
import { Card } from '../../components/Card';
import { SelectInput } from '../../components/form/SelectField';
import { Notice } from '../../components/Notice';
import { toWorkplaceOption } from '../../components/shiftForm/PresetFields';
import { filterActiveWorkplaces } from '../../domain/workplace';
import { LengthFields } from './LengthFields';

export function OptionsCard({
  options,
  rotation,
  rotations,
  templateEntries,
  workplaces,
  errorMessage,
  onChange,
}) {
  const { t } = useTranslation();
  const overrideWorkplace = workplaces.find(({ id }) => id === options.workplaceId);
  const usesArchivedWorkplace =
    options.workplaceId === null &&
    templateEntries.some(
      ({ template, workplace }) => workplace.archived && rotation.days.includes(template.id),
    );

  return (
    <Card>
      <SelectInput
        label={t('rotationApply.rotation')}
        icon="calendar-sync-outline"
        options={rotations.map(({ id, name }) => ({ value: id, label: name }))}
        value={rotation.id}
        onChange={(rotationId) => onChange({ rotationId })}
      />
      <RotationGrid
        days={rotation.days}
        templateEntries={templateEntries.map(({ template, workplace }) => ({
          template,
          workplace: overrideWorkplace ?? workplace,
        }))}
      />
      <LengthFields options={options} errorMessage={errorMessage} onChange={onChange} />
      <SelectInput
        label={t('shift.workplace')}
        options={[
          { value: null, label: t('rotationApply.templateWorkplace') },
          ...filterActiveWorkplaces(workplaces).map(toWorkplaceOption),
        ]}
        value={options.workplaceId}
        helpText={overrideWorkplace && t('rotationApply.overrideHelp')}
        onChange={(workplaceId) => onChange({ workplaceId })}
      />
      {usesArchivedWorkplace && (
        <Notice tone="tertiary" message={t('rotationApply.archivedWorkplace')} />
      )}
    </Card>
  );
}
