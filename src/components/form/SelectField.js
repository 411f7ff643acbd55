import { ChoiceDialog } from '../ChoiceDialog';
import { PickerInput } from './PickerInput';
import { useFormField } from './useFormField';

/** Selects one of `options` in a `ChoiceDialog`. */
export function SelectInput({ label, options, value, onChange, ...pickerProps }) {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <PickerInput
      label={label}
      text={selectedOption?.label}
      color={selectedOption?.color}
      hasDropdownIcon
      renderDialog={(closeDialog) => (
        <ChoiceDialog
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={closeDialog}
        />
      )}
      {...pickerProps}
    />
  );
}

export function SelectField({ name, ...inputProps }) {
  return <SelectInput {...useFormField(name)} {...inputProps} />;
}
