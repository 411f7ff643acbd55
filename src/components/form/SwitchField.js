import { SwitchRow } from '../SwitchRow';
import { useFormField } from './useFormField';

export function SwitchField({ name, dependentFields, ...rowProps }) {
  const { value, onChange } = useFormField(name, dependentFields);
  return <SwitchRow isOn={value} onChange={onChange} {...rowProps} />;
}
