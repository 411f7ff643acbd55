import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppDialog } from '../components/AppDialog';
import { MAX_DATE, MIN_DATE, toDateObject, toDateString } from '../domain/date';
import { getLocalTime, toMinuteOfDay } from '../domain/time';

const MODES = {
  date: {
    toNativeValue: toDateObject,
    fromNativeValue: toDateString,
    getBounds: () => ({ minimumDate: toDateObject(MIN_DATE), maximumDate: toDateObject(MAX_DATE) }),
    iosDisplay: 'inline',
  },
  time: {
    // A fixed date without a daylight saving transition, so that every time of day exists.
    toNativeValue: (time) => new Date(2024, 0, 15, 0, toMinuteOfDay(time)),
    fromNativeValue: getLocalTime,
    getBounds: () => ({}),
    iosDisplay: 'spinner',
  },
};

// iOS ignores `is24Hour`; both of these locales use a 24-hour clock.
const IOS_TIME_LOCALES = { en: 'en-GB', ja: 'ja-JP' };

function AndroidDateTimePicker({ mode, value, onConfirm, onDismiss, onError }) {
  const { toNativeValue, fromNativeValue, getBounds } = MODES[mode];
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toNativeValue(value),
      is24Hour: true,
      ...getBounds(),
      onValueChange: (event, dateObject) => onConfirm(fromNativeValue(dateObject)),
      onDismiss,
      onError,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      // Rejects when the activity no longer exists, in which case neither does the dialog.
      DateTimePickerAndroid.dismiss(mode).catch(() => {});
    };
  }, [mode]);
  return null;
}

function IosDateTimePicker({ mode, title, value, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const { toNativeValue, fromNativeValue, getBounds, iosDisplay } = MODES[mode];
  const [nativeValue, setNativeValue] = useState(() => toNativeValue(value));

  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={[{ label: t('common.ok'), onPress: () => onConfirm(fromNativeValue(nativeValue)) }]}
    >
      <NativeDateTimePicker
        mode={mode}
        value={nativeValue}
        display={iosDisplay}
        locale={mode === 'time' ? IOS_TIME_LOCALES[i18n.language] : i18n.language}
        themeVariant={theme.dark ? 'dark' : 'light'}
        accentColor={theme.colors.primary}
        {...getBounds()}
        onValueChange={(event, dateObject) => setNativeValue(dateObject)}
        style={styles.iosPicker}
      />
    </AppDialog>
  );
}

/**
 * The system picker, open while mounted. `mode` is `date` or `time`; `value` and the argument of
 * `onConfirm` are `yyyy-MM-dd` or `HH:mm` strings.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
