import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SecondaryText } from '../../components/AppText';
import { DatedRow } from '../../components/DatedRow';
import { layoutStyles } from '../../components/layoutStyles';
import { Tag } from '../../components/Tag';
import { isAccepted } from '../../domain/shiftPlan';
import { formatTimeRange, formatTimeRanges } from '../../formatters/time';

function PlannedShift({ template, entry }) {
  const { t } = useTranslation();
  const { shift, action, conflicts, otherWorkplaceOverlaps } = entry;
  return (
    <>
      <View style={layoutStyles.splitRow}>
        <AppText
          variant="titleSmall"
          style={[layoutStyles.shrink, !isAccepted(entry) && styles.struckThrough]}
        >
          {template.name}
        </AppText>
        {action !== 'add' && (
          <Tag tone="tertiary" icon="alert-outline" label={t(`rotationApply.actions.${action}`)} />
        )}
      </View>
      <SecondaryText>{formatTimeRange(shift, t)}</SecondaryText>
      {action !== 'add' && (
        <SecondaryText color="tertiary">
          {t(`rotationApply.reasons.${action}`, { times: formatTimeRanges(conflicts, t) })}
        </SecondaryText>
      )}
      {isAccepted(entry) && otherWorkplaceOverlaps.length > 0 && (
        <SecondaryText color="tertiary">
          {t('rotationApply.reasons.otherWorkplace', {
            times: formatTimeRanges(otherWorkplaceOverlaps, t),
          })}
        </SecondaryText>
      )}
    </>
  );
}

export function PreviewRow({ day, showsMonth }) {
  const { t } = useTranslation();
  const { date, template, entry, removedShifts } = day;
  return (
    <DatedRow date={date} showsMonth={showsMonth || entry?.conflicts.length > 0}>
      {entry ? (
        <PlannedShift template={template} entry={entry} />
      ) : (
        <SecondaryText variant="bodyLarge">{t('rotation.off')}</SecondaryText>
      )}
      {removedShifts.length > 0 && (
        <SecondaryText color="error">
          {t('rotationApply.reasons.remove', { times: formatTimeRanges(removedShifts, t) })}
        </SecondaryText>
      )}
    </DatedRow>
  );
}

const styles = StyleSheet.create({
  struckThrough: { textDecorationLine: 'line-through' },
});
