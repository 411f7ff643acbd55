import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddPeriodShiftButton } from '../../components/AddPeriodShiftButton';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { DotLabel } from '../../components/ColorDot';
import { layoutStyles } from '../../components/layoutStyles';
import { Separator } from '../../components/Separator';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/tokens';
import { listPayingWorkplaces } from '../../domain/paydays';
import { formatDate } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatWorkplaceNames } from '../../formatters/workplace';
import { formatYen } from '../../formatters/yen';
import { useToday } from '../../hooks/useClock';
import { PaydaySection } from './PaydaySection';

function PaydayRow({ payday, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const workplaces = listPayingWorkplaces(payday);
  return (
    <Touchable onPress={onPress} style={[layoutStyles.fullCardWidth, layoutStyles.row, styles.row]}>
      <DotLabel
        color={workplaces[0].color}
        label={joinDetails(
          formatDate(payday.paymentDate, t, today),
          formatWorkplaceNames(workplaces, t),
        )}
        style={layoutStyles.fill}
      />
      <AppText variant="labelLarge">{formatYen(payday.totals.total)}</AppText>
      <AppIcon name="chevron-right" />
    </Touchable>
  );
}

export function NextPaydayCard({ nextPayday, followingPayday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasShifts = nextPayday.totals.shiftCount > 0;

  function openPayday({ paymentDate }) {
    navigation.navigate('Payday', { paymentDate });
  }

  // Payday has one such button per statement.
  const statementChoiceProps = {
    label: t('payday.addShiftsToPayday'),
    onPress: () => openPayday(nextPayday),
  };

  return (
    <RowCard>
      <PaydaySection
        title={t('home.nextPayday')}
        payday={nextPayday}
        onPress={() => openPayday(nextPayday)}
      />
      {!hasShifts && (
        <AddPeriodShiftButton
          statement={nextPayday.statements[0]}
          style={styles.addButton}
          {...(nextPayday.statements.length > 1 && statementChoiceProps)}
        />
      )}
      {followingPayday && <Separator />}
      {followingPayday && hasShifts && (
        <PaydayRow payday={followingPayday} onPress={() => openPayday(followingPayday)} />
      )}
      {followingPayday && !hasShifts && (
        <PaydaySection
          title={t('home.followingPayday')}
          payday={followingPayday}
          onPress={() => openPayday(followingPayday)}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  addButton: { marginBottom: SPACING.lg },
});
