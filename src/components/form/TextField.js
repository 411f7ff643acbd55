import { useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { OutlinedInput } from './OutlinedInput';
import { useFormField } from './useFormField';

// `value` and `maxLength` both break Japanese composition on iOS:
// https://github.com/facebook/react-native/issues/56463
function UncontrolledInput({ value, ...inputProps }) {
  const [defaultValue] = useState(value);
  return <TextInput {...inputProps} defaultValue={defaultValue} />;
}

/** A free-text field. It shows a value that is set from code only after a remount. */
export function TextField({ name, ...inputProps }) {
  // A change of text colour or size makes the native input show its `defaultValue` again.
  const inputKey = `${useTheme().dark}/${useWindowDimensions().fontScale}`;
  return (
    <OutlinedInput
      {...useFormField(name)}
      render={(nativeProps) => <UncontrolledInput key={inputKey} {...nativeProps} />}
      {...inputProps}
    />
  );
}
