import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Separator } from '../../components/Separator';
import { ArchiveDialog } from './ArchiveDialog';
import { DeleteWorkplaceDialog } from './DeleteWorkplaceDialog';

export function RemovalCard({ workplace, usage, onArchive, onUnarchive, onDelete }) {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState(null);

  function closeDialog() {
    setDialogName(null);
  }

  function confirmArchive(deletesFutureShifts) {
    closeDialog();
    onArchive(deletesFutureShifts);
  }

  function confirmDelete() {
    closeDialog();
    onDelete();
  }

  return (
    <RowCard>
      {workplace.archived ? (
        <ListRow
          icon="archive-arrow-up-outline"
          title={t('workplaceEditor.unarchive')}
          description={t('workplaceEditor.unarchiveHelp')}
          accessory={null}
          onPress={onUnarchive}
        />
      ) : (
        <ListRow
          icon="archive-outline"
          title={t('workplaceEditor.archiveRow')}
          description={t('workplaceEditor.archiveHelp')}
          onPress={() => setDialogName('archive')}
        />
      )}
      <Separator />
      <ListRow
        icon="trash-can-outline"
        color="error"
        title={t('workplaceEditor.delete')}
        onPress={() => setDialogName('delete')}
      />
      {dialogName === 'archive' && (
        <ArchiveDialog
          workplace={workplace}
          futureShiftCount={usage.futureShiftCount}
          onConfirm={confirmArchive}
          onDismiss={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <DeleteWorkplaceDialog
          workplace={workplace}
          usage={usage}
          onArchive={() => setDialogName('archive')}
          onConfirm={confirmDelete}
          onDismiss={closeDialog}
        />
      )}
    </RowCard>
  );
}
