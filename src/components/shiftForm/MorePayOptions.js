import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { formatDuration } from '../../formatters/time';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { FadeInView } from '../FadeInView';
import { DurationField } from '../form/DurationField';
import { YenField } from '../form/NumberField';
import { layoutStyles } from '../layoutStyles';
import { Touchable } from '../Touchable';
import { BreakStartField, WageOverrideField } from './PayOptionFields';
import { parsePresetFormValues } from './presetFormValues';

function hasPayOption(preset, includesWage) {
  return (
    preset.breakStart !== null ||
    preset.flatAllowance !== 0 ||
    preset.overtimeThresholdOverrideMin !== null ||
    (includesWage && preset.wageOverride !== null)
  );
}

/**
 * The optional pay fields of a shift or a template. `rate` supplies the defaults in their help.
 * The section stays open while an option is set or `isAlwaysOpen`. Each new `focusRequest`, a
 * `{ fieldName }`, opens it and scrolls to that field.
 */
export function MorePayOptions({
  rate,
  includesWage = true,
  isAlwaysOpen = false,
  focusRequest = null,
}) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const preset = parsePresetFormValues(useWatch());
  const [isOpen, setIsOpen] = useState(false);
  const isLocked = isAlwaysOpen || focusRequest !== null || hasPayOption(preset, includesWage);
  // Stored, so that clearing the last option does not close the section during typing.
  if (isLocked && !isOpen) setIsOpen(true);

  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.fieldName);
  }, [focusRequest, setFocus]);

  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        disabled={isLocked}
        onPress={() => setIsOpen(!isOpen)}
        style={[layoutStyles.fullCardWidth, layoutStyles.row]}
      >
        <AppText
          variant="labelLarge"
          color={isLocked ? 'onSurface' : 'primary'}
          style={layoutStyles.fill}
        >
          {t('payOptions.title')}
        </AppText>
        {!isLocked && <AppIcon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />}
      </Touchable>
      {isOpen && (
        <FadeInView style={styles.fields}>
          {preset.breakMin !== 0 && <BreakStartField defaultTime={preset.start} />}
          <YenField
            name="flatAllowance"
            label={t('payOptions.flatAllowance')}
            helpText={t('payOptions.flatAllowanceHelp')}
          />
          {includesWage && <WageOverrideField rate={rate} />}
          <DurationField
            name="overtimeThresholdOverrideMin"
            label={t('workplace.overtimeThreshold')}

            helpText={t('payOptions.overtimeThresholdHelp', {
              duration: formatDuration(rate.overtimeThresholdMin, t),
            })}
          />
        </FadeInView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
