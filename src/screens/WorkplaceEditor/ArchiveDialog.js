import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { OptionRow } from '../../components/OptionRow';
import { joinSentences } from '../../formatters/text';

/** Calls `onConfirm(deletesFutureShifts)`. */
export function ArchiveDialog({ workplace, futureShiftCount, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState();
  const [deletesFutureShifts, setDeletesFutureShifts] = useState(false);
  return (
    <AppDialog
      title={t('workplaceEditor.archiveTitle', { name: workplace.name })}
      message={joinSentences(
        [t('workplaceEditor.archiveMessage'), isDirty && t('workplaceEditor.archiveDiscardsEdits')],
        t,
      )}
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
