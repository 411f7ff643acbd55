import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { AppDialog } from '../src/components/AppDialog';
import { RADIUS, SPACING } from '../src/constants/tokens';
import { FONT_FAMILY } from '../src/constants/typography';

/** The `DateTimePicker` adapter on an HTML input, whose values have the adapter's formats. */
export function FakeDateTimePicker({ mode, title, value, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [inputValue, setInputValue] = useState(value);
  // The input is empty while incomplete, and accepts years of more than four digits.
  const isComplete = inputValue.length === value.length;

  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.ok'), disabled: !isComplete, onPress: () => onConfirm(inputValue) },
      ]}
    >
      <input
        type={mode}
        aria-label={`${mode} picker`}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          padding: SPACING.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADIUS.control,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
          font: `20px ${FONT_FAMILY.regular}`,
        }}
      />
    </AppDialog>
  );
}
