import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card';
import { ColorBarRow } from '../../components/ColorBarRow';
import { NoTemplateState } from '../../components/NoTemplateState';
import { QueryFailureNotice } from '../../components/QueryContent';
import { TwoColumnGrid } from '../../components/TwoColumnGrid';
import { RADIUS, SPACING } from '../../constants/tokens';
import { formatTimeRange } from '../../formatters/time';
import { useApplyTemplate } from '../../hooks/usePlanning';
import { useActiveTemplateEntries } from '../../hooks/useTemplates';

export function TemplatePickerCard({ selectedDates }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const templatesQuery = useActiveTemplateEntries();
  const templateEntries = templatesQuery.data;
  const applyMutation = useApplyTemplate();
  const hasSelection = selectedDates.length > 0;

  if (!templateEntries) return <QueryFailureNotice query={templatesQuery} />;
  if (templateEntries.length === 0) {
    return (
      <Card>
        <NoTemplateState isCompact />
      </Card>
    );
  }

  return (
    <Card title={t(hasSelection ? 'calendar.pickTemplate' : 'calendar.pickDays')}>
      <TwoColumnGrid columnGap={SPACING.sm} minColumnWidth={136}>
        {templateEntries.map(({ template, workplace }) => (
          <ColorBarRow
            key={template.id}
            color={workplace.color}
            title={template.name}
            description={formatTimeRange(template, t)}
            disabled={!hasSelection}
            onPress={() => applyMutation.mutate({ template, dates: selectedDates })}
            style={[
              styles.template,
              { borderColor: hasSelection ? colors.outline : colors.outlineVariant },
            ]}
          />
        ))}
      </TwoColumnGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  template: {
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
