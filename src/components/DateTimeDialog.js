import { useTranslation } from 'react-i18next';
import { useServiceContext } from '../contexts/ServiceContext';
import { showSnackbar } from '../stores/snackbarStore';

/** Opens the `DateTimePicker` adapter while mounted. `onDismiss` follows every outcome. */
export function DateTimeDialog({ mode, title, value, onChange, onDismiss }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServiceContext();

  function handleConfirm(selectedValue) {
    onDismiss();
    onChange(selectedValue);
  }

  function handleError() {
    onDismiss();
    showSnackbar(t('errors.pickerFailed'));
  }

  return (
    <DateTimePicker
      mode={mode}
      title={title}
      value={value}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
      onError={handleError}
    />
  );
}
