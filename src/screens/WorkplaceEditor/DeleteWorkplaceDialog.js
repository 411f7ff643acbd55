import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { formatRotationChanges } from '../../formatters/rotation';
import { joinSentences } from '../../formatters/text';

function formatUsage({ shiftCount, templateIds, payslipCount }, t) {
  return Object.entries({
    shifts: shiftCount,
    templates: templateIds.length,
    payslips: payslipCount,
  })
    .filter(([, count]) => count > 0)
    .map(([collection, count]) => t(`records.counts.${collection}`, { count }))
    .join(t('common.listSeparator'));
}

export function DeleteWorkplaceDialog({ workplace, usage, onArchive, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const usageText = formatUsage(usage, t);
  const offersArchive = usageText !== '' && !workplace.archived;
  const sentences = [
    usageText && t('workplaceEditor.deleteRecords', { records: usageText }),
    ...formatRotationChanges(usage.templateIds, usage.rotations, t),
    t('common.irreversible'),
    offersArchive && t('workplaceEditor.archiveInstead'),
  ];
  const archiveAction = { label: t('workplaceEditor.archive'), onPress: onArchive };
  const deleteAction = { label: t('common.delete'), variant: 'destructive', onPress: onConfirm };

  return (
    <AppDialog
      title={t('common.deleteTitle', { name: workplace.name })}
      message={joinSentences(sentences, t)}
      onDismiss={onDismiss}
      actions={offersArchive ? [archiveAction, deleteAction] : [deleteAction]}
    />
  );
}
