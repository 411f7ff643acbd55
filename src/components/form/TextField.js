import { useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { OutlinedInput } from './OutlinedInput';
import { useFormField } from './useFormField';

/**
 * A free-text field. The native input is uncontrolled and has no `maxLength`, because both break
 * Japanese composition on iOS: https://github.com/facebook/react-native/issues/56463
 */
export function TextField({ name, ...inputProps }) {
  const field = useFormField(name);
  const [defaultValue] = useState(field.value);
  return (
    <OutlinedInput
      {...field}
      render={({ value, ...nativeProps }) => (
        <NativeTextInput {...nativeProps} defaultValue={defaultValue} />
      )}
      {...inputProps}
    />
  );
}
