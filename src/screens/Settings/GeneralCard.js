import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { LOCALES, THEME_NAMES } from '../../domain/schemas/settings';
import { formatWeekday } from '../../formatters/date';
import { ChoiceRow, TimeRow } from './SettingRows';

const FIRST_WEEKDAYS = [0, 1];

export function GeneralCard({ settings, onChange }) {
  const { t } = useTranslation();
  const nightDescription = t(
    settings.nightStart === settings.nightEnd
      ? 'workplace.noNightWindow'
      : 'settings.forNewWorkplaces',
  );
  return (
    <RowCard title={t('settings.general')}>
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        values={LOCALES}
        formatValue={(locale) => t(`settings.locales.${locale}`)}
        value={settings.locale}
        onChange={(locale) => onChange({ locale })}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        values={THEME_NAMES}
        formatValue={(theme) => t(`settings.themes.${theme}`)}
        value={settings.theme}
        onChange={(theme) => onChange({ theme })}
      />
      <ChoiceRow
        icon="calendar-week-begin"
        title={t('settings.firstDayOfWeek')}
        values={FIRST_WEEKDAYS}
        formatValue={(weekday) => formatWeekday(weekday, t, 'long')}
        value={settings.firstDayOfWeek}
        onChange={(firstDayOfWeek) => onChange({ firstDayOfWeek })}
      />
      <TimeRow
        icon="weather-night"
        title={t('workplace.nightStart')}
        description={nightDescription}
        value={settings.nightStart}
        onChange={(nightStart) => onChange({ nightStart })}
      />
      <TimeRow
        icon="weather-sunset-up"
        title={t('workplace.nightEnd')}
        description={nightDescription}
        value={settings.nightEnd}
        onChange={(nightEnd) => onChange({ nightEnd })}
      />
    </RowCard>
  );
}
