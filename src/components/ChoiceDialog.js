import { AppDialog } from './AppDialog';
import { OptionRow } from './OptionRow';

/**
 * A radio list that closes on selection. An option is
 * `{ value, label, description?, color?, disabled? }`.
 */
export function ChoiceDialog({ title, options, value, actions, onChange, onDismiss }) {
  function selectValue(selectedValue) {
    onDismiss();
    onChange(selectedValue);
  }

  return (
    <AppDialog title={title} actions={actions} onDismiss={onDismiss}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <OptionRow
          key={String(optionValue)}
          role="radio"
          isChecked={optionValue === value}
          onPress={() => selectValue(optionValue)}
          {...rowProps}
        />
      ))}
    </AppDialog>
  );
}
