import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { ListRow } from '../../components/ListRow';
import { Separator } from '../../components/Separator';
import { pickFields } from '../../domain/collections';
import { offsetDate } from '../../domain/date';
import { SHIFT_PRESET_FIELDS } from '../../domain/schemas/shift';

/** With `onDuplicate(date)`, the card also offers to copy the shift to another date. */
export function ShiftActionsCard({ workplaces, onDuplicate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getValues, handleSubmit } = useFormContext();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const workplaceId = useWatch({ name: 'workplaceId' });
  if (workplaces.find(({ id }) => id === workplaceId).archived) return null;

  function openTemplateEditor(shift) {
    navigation.navigate('TemplateEditor', { preset: pickFields(shift, SHIFT_PRESET_FIELDS) });
  }

  return (
    <RowCard>
      {onDuplicate && (
        <>
          <ListRow
            icon="content-copy"
            title={t('shiftEditor.duplicate')}
            onPress={() => setIsPickingDate(true)}
          />
          <Separator />
        </>
      )}
      <ListRow
        icon="clipboard-plus-outline"
        title={t('shiftEditor.saveAsTemplate')}
        onPress={() => handleSubmit(openTemplateEditor)()}
      />
      {isPickingDate && (
        <DateTimeDialog
          mode="date"
          title={t('shiftEditor.duplicateDate')}
          value={offsetDate(getValues('date'), 1)}
          onChange={onDuplicate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </RowCard>
  );
}
