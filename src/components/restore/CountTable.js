import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { COLLECTIONS } from '../../domain/schemas/records';
import { formatInteger } from '../../formatters/yen';
import { AppText, SecondaryText } from '../AppText';
import { Separator } from '../Separator';

/** The record counts before and after a restore. */
export function CountTable({ backup, currentCounts }) {
  const { t } = useTranslation();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <SecondaryText style={styles.count}>{t('restore.now')}</SecondaryText>
        <SecondaryText style={styles.count}>{t('restore.after')}</SecondaryText>
      </View>
      <Separator />
      {COLLECTIONS.map((collection) => {
        const name = t(`records.names.${collection}`);
        const currentCount = currentCounts[collection];
        const backupCount = backup[collection].length;
        return (
          <View
            key={collection}
            accessible
            aria-label={t('restore.countChange', { name, currentCount, backupCount })}
            style={styles.row}
          >
            <AppText style={styles.name}>{name}</AppText>
            <AppText style={styles.count}>{formatInteger(currentCount)}</AppText>
            <AppText
              variant="labelLarge"
              color={backupCount < currentCount ? 'tertiary' : 'onSurface'}
              style={styles.count}
            >
              {formatInteger(backupCount)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs, marginBottom: SPACING.sm },
  row: { flexDirection: 'row' },
  name: { flex: 1.6 },
  count: { flex: 1, textAlign: 'right' },
});
