import { TextInput } from 'react-native-paper';
import { OutlinedInput } from './OutlinedInput';
import { useFormField } from './useFormField';

/** An `OutlinedInput` with the number pad, between an optional `prefix` and `unit`. */
export function NumberInput({ prefix, unit, ...inputProps }) {
  return (
    <OutlinedInput
      inputMode="numeric"
      selectTextOnFocus
      left={prefix && <TextInput.Affix text={prefix} />}
      right={unit && <TextInput.Affix text={unit} />}
      {...inputProps}
    />
  );
}

/** A field that holds a number as typed; `parseNumberInput` converts it. */
export function NumberField({ name, dependentFields, ...inputProps }) {
  return <NumberInput {...useFormField(name, dependentFields)} {...inputProps} />;
}

export function YenField(fieldProps) {
  return <NumberField prefix="¥" {...fieldProps} />;
}
