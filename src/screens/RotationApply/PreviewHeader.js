import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardHeader } from '../../components/Card';
import { CardSegment } from '../../components/CardSegment';
import { OptionRow } from '../../components/OptionRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Tag } from '../../components/Tag';
import { SPACING } from '../../constants/tokens';

const CONFLICT_POLICIES = ['skip', 'overwrite'];

export function PreviewHeader({ plan, options, onChange }) {
  const { t } = useTranslation();
  const count = plan.entries.filter(({ conflicts }) => conflicts.length > 0).length;
  const conflictTag =
    count > 0 ? (
      <Tag tone="tertiary" icon="alert-outline" label={t('rotationApply.conflicts', { count })} />
    ) : (
      <Tag tone="secondary" icon="check" label={t('rotationApply.noConflicts')} />
    );

  return (
    <CardSegment isFirst>
      <View style={styles.content}>
        <CardHeader title={t('rotationApply.preview')} accessory={conflictTag} />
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
