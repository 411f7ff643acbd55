import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { ListRow } from '../../components/ListRow';
import { formatTime } from '../../formatters/time';

/** A `ListRow` that mounts `renderDialog(closeDialog)` when pressed. */
export function DialogRow({ renderDialog, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

export function ChoiceRow({ icon, title, values, formatValue, value, onChange }) {
  const options = values.map((optionValue) => ({
    value: optionValue,
    label: formatValue(optionValue),
  }));
  return (
    <DialogRow
      icon={icon}
      title={title}
      value={formatValue(value)}
      renderDialog={(closeDialog) => (
        <ChoiceDialog
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={closeDialog}
        />
      )}
    />
  );
}

export function TimeRow({ title, value, onChange, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <DialogRow
      title={title}
      value={formatTime(value, t)}
      renderDialog={(closeDialog) => (
        <DateTimeDialog
          mode="time"
          title={title}
          value={value}
          onChange={onChange}
          onClose={closeDialog}
        />
      )}
      {...rowProps}
    />
  );
}
