import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { OptionRow } from '../../components/OptionRow';

/** Calls `onConfirm(deletesFutureShifts)`. */
export function ArchiveDialog({ workplace, futureShiftCount, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const [deletesFutureShifts, setDeletesFutureShifts] = useState(false);
  return (
    <AppDialog
      title={t('workplaceEditor.archiveTitle', { name: workplace.name })}
      message={t('workplaceEditor.archiveMessage')}
      onDismiss={onDismiss}
      actions={[
        { label: t('workplaceEditor.archive'), onPress: () => onConfirm(deletesFutureShifts) },
      ]}
    >
      {futureShiftCount > 0 && (
        <OptionRow
          role="checkbox"
          label={t('workplaceEditor.deleteFutureShifts', { count: futureShiftCount })}
          isChecked={deletesFutureShifts}
          onPress={() => setDeletesFutureShifts(!deletesFutureShifts)}
        />
      )}
    </AppDialog>
  );
}
