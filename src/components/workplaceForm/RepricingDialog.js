import { useTranslation } from 'react-i18next';
import { joinSentences } from '../../formatters/text';
import { useRepricedShiftDates } from '../../hooks/useWorkplaces';
import { AppDialog } from '../AppDialog';

/**
 * States how many shifts the unsaved `workplace` reprices, and then calls `onConfirm(workplace)`.
 */
export function RepricingDialog({ title, message, confirmLabel, workplace, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { data: shiftDates } = useRepricedShiftDates(workplace);

  function confirmChange() {
    onClose();
    onConfirm(workplace);
  }

  return (
    <AppDialog
      title={title}
      message={joinSentences(
        [message, shiftDates && t('rate.changedShifts', { count: shiftDates.length })],
        t,
      )}
      onDismiss={onClose}
      actions={[{ label: confirmLabel ?? t('common.change'), onPress: confirmChange }]}
    />
  );
}
