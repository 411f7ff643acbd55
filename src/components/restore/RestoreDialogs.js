import { useTranslation } from 'react-i18next';
import { DomainError } from '../../domain/DomainError';
import { formatBackupError, formatTimestamp } from '../../formatters/backup';
import { joinSentences } from '../../formatters/text';
import { AppDialog } from '../AppDialog';
import { Notice } from '../Notice';
import { ProgressDialog } from '../ProgressDialog';
import { CountTable } from './CountTable';

function ReadFailureDialog({ error, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const isInvalid = error instanceof DomainError;
  return (
    <AppDialog
      title={t(isInvalid ? 'restore.invalidTitle' : 'restore.unreadableTitle')}
      message={joinSentences([isInvalid && formatBackupError(error, t), t('restore.unchanged')], t)}
      dismissLabel={t('common.dismiss')}
      onDismiss={onDismiss}
      actions={[
        { label: t(isInvalid ? 'restore.chooseAnother' : 'common.retry'), onPress: onRetry },
      ]}
    />
  );
}

/** Shows the current step of a restore; its props are the result of `useRestore`. */
export function RestoreDialogs({ candidateMutation, restoreMutation }) {
  const { t } = useTranslation();
  const { data: candidate, variables: source, error } = candidateMutation;

  function cancelRestore() {
    candidateMutation.reset();
    restoreMutation.reset();
  }

  if (candidateMutation.isPending) return <ProgressDialog title={t('restore.reading')} />;
  if (restoreMutation.isPending) return <ProgressDialog title={t('restore.restoring')} />;
  if (error)
    return (
      <ReadFailureDialog
        error={error}
        onRetry={() => candidateMutation.mutate(source)}
        onDismiss={cancelRestore}
      />
    );
  if (!candidate) return null;

  const { exportedAt } = candidate.backup;
  return (
    <AppDialog
      title={t(`restore.${source}.title`)}
      message={joinSentences(
        [
          exportedAt && t('restore.dataAsOf', { timestamp: formatTimestamp(exportedAt, t) }),
          candidate.currentCounts.workplaces > 0 && t('restore.confirmMessage'),
        ],
        t,
      )}
      onDismiss={cancelRestore}
      actions={[
        {
          label: t(restoreMutation.isError ? 'common.retry' : `restore.${source}.confirm`),
          onPress: () => restoreMutation.mutate(candidate),
        },
      ]}
    >
      <CountTable {...candidate} />
      {restoreMutation.isError && <Notice tone="error" message={t('errors.writeFailed')} />}
    </AppDialog>
  );
}
