import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { Touchable } from '../../components/Touchable';
import { MAX_FIXED_FONT_SCALE, RADIUS } from '../../constants/tokens';
import { useDeleteShiftsOnDates } from '../../hooks/useShifts';
import { enterMultiSelect, exitMultiSelect, focusDate } from '../../stores/calendarStore';

const TOOLBAR_BUTTON_WIDTH = 50;

function ToolbarButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.toolbarButton}>
      <AppIcon name={icon} size={22} color="onSurface" />
      <AppText variant="captionSmall" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * Returns the header props of `Screen` for the normal mode or, with `selectedDates`, multi-select.
 */
export function useCalendarHeader(focusedDate, selectedDates) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteShiftsOnDates();

  if (selectedDates) {
    const count = selectedDates.length;
    return {
      title: count === 0 ? t('calendar.selectDays') : t('calendar.selectedDays', { count }),
      leftAction: (
        <IconAction icon="close" label={t('calendar.stopSelecting')} onPress={exitMultiSelect} />
      ),
      rightAction: (
        <IconAction
          icon="trash-can-outline"
          label={t('calendar.deleteSelected')}
          disabled={count === 0}
          onPress={() => deleteMutation.mutate(selectedDates)}
        />
      ),
    };
  }

  return {
    title: t('tabs.Calendar'),
    actionWidth: 2 * TOOLBAR_BUTTON_WIDTH,
    leftAction: <AppButton label={t('date.today')} onPress={() => focusDate(null)} />,
    rightAction: (
      <>
        <ToolbarButton
          icon="checkbox-multiple-marked-outline"
          label={t('calendar.select')}
          onPress={enterMultiSelect}
        />
        <ToolbarButton
          icon="calendar-sync-outline"
          label={t('calendar.rotation')}
          onPress={() => navigation.navigate('RotationApply', { startDate: focusedDate })}
        />
      </>
    ),
  };
}

const styles = StyleSheet.create({
  toolbarButton: {
    minWidth: TOOLBAR_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
