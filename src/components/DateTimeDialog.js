import { useTranslation } from 'react-i18next';
import { useServiceContext } from '../contexts/ServiceContext';
import { useOpenDialog } from '../hooks/useOpenDialog';
import { showSnackbar } from '../stores/snackbarStore';

/** Opens the `DateTimePicker` adapter while mounted. `onClose` follows every outcome. */
export function DateTimeDialog({ mode, title, value, onChange, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServiceContext();
  useOpenDialog(onClose);

  function handleConfirm(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  function handleError() {
    onClose();
    showSnackbar(t('errors.pickerFailed'));
  }

  return (
    <DateTimePicker
      mode={mode}
      title={title}
      value={value}
      onConfirm={handleConfirm}
      onDismiss={onClose}
      onError={handleError}
    />
  );
}
