import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from './AppDialog';
import { IconAction } from './IconAction';

/** A header button that confirms a deletion before calling `onConfirm`. */
export function DeleteAction({ label, title, message, onConfirm }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconAction
        icon="trash-can-outline"
        color="error"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          title={title}
          message={message}
          onDismiss={() => setIsConfirming(false)}
          actions={[{ label: t('common.delete'), variant: 'destructive', onPress: confirmDelete }]}
        />
      )}
    </>
  );
}
