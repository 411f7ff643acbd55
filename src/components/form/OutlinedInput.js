import { StyleSheet } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { FIELD_HEIGHT, RADIUS } from '../../constants/tokens';
import { FieldContainer } from './FieldContainer';

/** Paper's outlined input, with a message under it. */
export function OutlinedInput({
  label,
  onChange,
  errorMessage,
  helpText,
  containerRef,
  ...inputProps
}) {
  const theme = useTheme();
  return (
    <FieldContainer containerRef={containerRef} errorMessage={errorMessage} helpText={helpText}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        onChangeText={onChange}
        error={Boolean(errorMessage)}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        style={[
          { backgroundColor: theme.colors.surface },
          !inputProps.multiline && styles.singleLine,
        ]}
        {...inputProps}
      />
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  singleLine: { height: FIELD_HEIGHT },
});
