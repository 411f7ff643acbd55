import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { layoutStyles } from '../../components/layoutStyles';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/tokens';
import { formatDate } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatTimeRanges } from '../../formatters/time';
import { QuickAddChips } from './QuickAddChips';

/** Keeps the focused `day` and the templates visible where the grid fills the screen. */
export function PinnedFooter({ day, selectedDates, onShowDay }) {
  const { t } = useTranslation();
  const times = formatTimeRanges(
    day.pricedShifts.map(({ shift }) => shift),
    t,
  );
  return (
    <ScreenFooter>
      {!selectedDates && (
        <Touchable
          onPress={onShowDay}
          style={[layoutStyles.fullCardWidth, layoutStyles.row, styles.day]}
        >
          <AppText variant="labelLarge" numberOfLines={1} style={layoutStyles.fill}>
            {joinDetails(formatDate(day.date, t), times || t('calendar.noShifts'))}
          </AppText>
          <AppIcon name="chevron-down" />
        </Touchable>
      )}
      <QuickAddChips dates={selectedDates ?? [day.date]} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  day: { marginVertical: -SPACING.md },
});
