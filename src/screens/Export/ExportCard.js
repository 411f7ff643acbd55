import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QueryFailureNotice } from '../../components/QueryContent';
import { TaskRow } from '../../components/TaskRow';
import { SPACING } from '../../constants/tokens';
import { useSelectionSize, useShareCsv, useSharePdf } from '../../hooks/useExport';
import { CalendarExportRow } from './CalendarExportRow';
import { SelectionFields } from './SelectionFields';
import { useExportOptions } from './useExportOptions';

function CountNotice({ sizeQuery }) {
  const { t } = useTranslation();
  const count = sizeQuery.data?.shiftCount;
  if (sizeQuery.isError) return <QueryFailureNotice query={sizeQuery} />;
  if (count === 0) return <Notice tone="tertiary" message={t('export.empty')} />;
  return (
    <Notice
      tone="primary"
      message={count === undefined ? ' ' : t('export.shiftCount', { count })}
    />
  );
}

export function ExportCard({ initialSelection, workplaces, statements }) {
  const { t } = useTranslation();
  const exportOptions = useExportOptions({ initialSelection, workplaces, statements });
  const { selection } = exportOptions;
  const sizeQuery = useSelectionSize(selection);
  const csvMutation = useShareCsv();
  const pdfMutation = useSharePdf();
  const isExportDisabled = !sizeQuery.data?.shiftCount || sizeQuery.isPlaceholderData;

  return (
    <RowCard title={t('export.cardTitle')}>
      <SelectionFields
        workRange={sizeQuery.data?.workRange ?? selection.range}
        exportOptions={exportOptions}
        initialSelection={initialSelection}
        workplaces={workplaces}
      />
      <CountNotice sizeQuery={sizeQuery} />
      <View style={styles.rows}>
        <TaskRow
          icon="file-delimited-outline"
          title={t('export.csv')}
          description={t('export.csvHelp')}
          disabled={isExportDisabled}
          isPending={csvMutation.isPending}
          onPress={() => csvMutation.mutate({ selection, t })}
        />
        <TaskRow
          icon="file-document-outline"
          title={t('export.pdf')}
          description={t('export.pdfHelp')}
          disabled={isExportDisabled}
          isPending={pdfMutation.isPending}
          onPress={() => pdfMutation.mutate({ selection, t })}
        />
        <CalendarExportRow selection={selection} disabled={isExportDisabled} />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: SPACING.sm },
});
