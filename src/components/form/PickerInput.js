import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FIELD_HEIGHT, ICON_SIZE, RADIUS, SPACING } from '../../constants/tokens';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Touchable } from '../Touchable';
import { FieldContainer } from './FieldContainer';

/** The border and floating label of an outlined input, around controls other than a text input. */
export function FieldOutline({ label, hasError, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.outline, { borderColor: hasError ? colors.error : colors.outline }]}>
      <AppText
        aria-hidden
        variant="caption"
        color={hasError ? 'error' : 'onSurfaceVariant'}
        style={[styles.label, { backgroundColor: colors.surface }]}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

/** An outlined button that shows `text` and, when pressed, mounts `renderDialog(closeDialog)`. */
export function PickerInput({
  label,
  text,
  icon,
  color,
  hasDropdownIcon,
  errorMessage,
  helpText,
  containerRef,
  renderDialog,
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldContainer containerRef={containerRef} errorMessage={errorMessage} helpText={helpText}>
      <FieldOutline label={label} hasError={Boolean(errorMessage)}>
        <Touchable
          aria-label={label}
          aria-valuetext={text}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          {icon && <AppIcon name={icon} size={ICON_SIZE.md} />}
          {color && <ColorDot color={color} size={10} />}
          <AppText variant="bodyLarge" style={styles.text}>
            {text}
          </AppText>
          {hasDropdownIcon && <AppIcon name="menu-down" />}
        </Touchable>
      </FieldOutline>
      {isOpen && renderDialog(() => setIsOpen(false))}
    </FieldContainer>
  );
}

// The offsets align the outline, the label and the text with those of Paper's TextInput.
const styles = StyleSheet.create({
  outline: { marginTop: 6, borderWidth: 1, borderRadius: RADIUS.control },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginTop: -9,
    marginBottom: -8,
    marginHorizontal: 9,
    paddingHorizontal: 5,
    pointerEvents: 'none',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: FIELD_HEIGHT - 2,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, fontSize: 16 },
});
