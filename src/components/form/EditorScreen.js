import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { clearSnackbars } from '../../stores/snackbarStore';
import { AppDialog } from '../AppDialog';
import { BackAction } from '../BackAction';
import { FormScreen } from './FormScreen';

/** A `FormScreen` that confirms before discarding edits, and closes once `isComplete`. */
export function EditorScreen({ form, isComplete, onSubmit, children, ...formScreenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);

  // An Undo from the previous screen could change the record that this form has just loaded.
  useEffect(() => clearSnackbars(), []);

  usePreventRemove(isDirty && !isComplete, ({ data }) => setBlockedAction(data.action));
  // Navigates from an effect, after the render in which `usePreventRemove` stops blocking.
  useEffect(() => {
    if (isComplete && isFocused) navigation.goBack();
  }, [isComplete, isFocused, navigation]);

  function handleSubmit() {
    if (!isComplete) onSubmit();
  }

  function discardEdits() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <FormScreen
      form={form}
      leftAction={<BackAction />}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      {...formScreenProps}
    >
      {children}
      {blockedAction && (
        <AppDialog
          title={t('discard.title')}
          message={t('discard.message')}
          dismissLabel={t('discard.keepEditing')}
          onDismiss={() => setBlockedAction(null)}
          actions={[{ label: t('discard.confirm'), variant: 'destructive', onPress: discardEdits }]}
        />
      )}
    </FormScreen>
  );
}
