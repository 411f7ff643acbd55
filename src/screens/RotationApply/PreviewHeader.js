import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardHeader } from '../../components/Card';
import { CardSegment } from '../../components/CardSegment';
import { OptionRow } from '../../components/OptionRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Tag } from '../../components/Tag';
import { SPACING } from '../../constants/tokens';
import { countPlanOutcomes } from '../../domain/shiftPlan';
import { joinDetails } from '../../formatters/text';

const CONFLICT_POLICIES = ['skip', 'overwrite'];

function StatusTag({ plan }) {
  const { t } = useTranslation();
  const conflictCount = plan.entries.filter(({ conflicts }) => conflicts.length > 0).length;
  const { removedCount, overlapCount } = countPlanOutcomes(plan);
  const warnings = joinDetails(
    conflictCount > 0 && t('rotationApply.conflicts', { count: conflictCount }),
    removedCount > 0 && t('plan.removed', { count: removedCount }),
    overlapCount > 0 && t('plan.overlapsOtherJob', { count: overlapCount }),
  );
  if (warnings) return <Tag tone="tertiary" icon="alert-outline" label={warnings} />;
  return <Tag tone="secondary" icon="check" label={t('rotationApply.noConflicts')} />;
}

export function PreviewHeader({ plan, options, onChange }) {
  const { t } = useTranslation();
  return (
    <CardSegment isFirst>
      <View style={styles.content}>
        <CardHeader title={t('rotationApply.preview')} accessory={<StatusTag plan={plan} />} />
        <SegmentedControl
          options={CONFLICT_POLICIES.map((value) => ({
            value,
            label: t(`rotationApply.policies.${value}`),
          }))}
          value={options.conflictPolicy}
          onChange={(conflictPolicy) => onChange({ conflictPolicy })}
        />
        {options.conflictPolicy === 'overwrite' && (
          <OptionRow
            role="checkbox"
            label={t('rotationApply.removeOtherShifts')}
            isChecked={options.removesOtherShifts}
            onPress={() => onChange({ removesOtherShifts: !options.removesOtherShifts })}
          />
        )}
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
