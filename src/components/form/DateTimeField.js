import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { formatFieldDate } from '../../formatters/date';
import { useToday } from '../../hooks/useClock';
import { DateTimeDialog } from '../DateTimeDialog';
import { PickerInput } from './PickerInput';
import { useFormField } from './useFormField';

const MIN_WIDTH_FOR_DATE_ICON = 380;

function DateTimeInput({ mode, label, value, onChange, ...pickerProps }) {
  return (
    <PickerInput
      label={label}
      renderDialog={(closeDialog) => (
        <DateTimeDialog
          mode={mode}
          title={label}
          value={value}
          onChange={onChange}
          onClose={closeDialog}
        />
      )}
      {...pickerProps}
    />
  );
}

export function DateInput({ value, ...inputProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const { width } = useWindowDimensions();
  return (
    <DateTimeInput
      mode="date"
      icon={width >= MIN_WIDTH_FOR_DATE_ICON && 'calendar'}
      value={value}
      text={formatFieldDate(value, t, today)}
      {...inputProps}
    />
  );
}

export function TimeInput({ value, ...inputProps }) {
  return (
    <DateTimeInput mode="time" icon="clock-outline" value={value} text={value} {...inputProps} />
  );
}

export function DateField({ name, ...inputProps }) {
  return <DateInput {...useFormField(name, [name])} {...inputProps} />;
}

export function TimeField({ name, dependentFields, ...inputProps }) {
  return <TimeInput {...useFormField(name, dependentFields)} {...inputProps} />;
}
