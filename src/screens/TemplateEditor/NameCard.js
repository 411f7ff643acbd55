import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { setFormValues } from '../../components/form/useRecordForm';
import { suggestCalendarLabel } from '../../domain/template';

/** With `suggestsLabel`, the calendar label follows the name until the user edits the label. */
export function NameCard({ suggestsLabel }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const [suggestedLabel, setSuggestedLabel] = useState('');

  function changeName(name) {
    setFormValues(form, { name });
    if (!suggestsLabel || form.getValues('calendarLabel') !== suggestedLabel) return;
    const calendarLabel = suggestCalendarLabel(name);
    setFormValues(form, { calendarLabel });
    setSuggestedLabel(calendarLabel);
  }

  return (
    <Card>
      <TextField name="name" label={t('template.name')} onChange={changeName} />
      {/* The input is uncontrolled, so it shows a suggestion only by remounting. */}
      <TextField
        key={suggestedLabel}
        name="calendarLabel"
        label={t('template.calendarLabel')}
        helpText={t('template.calendarLabelHelp')}
      />
    </Card>
  );
}
