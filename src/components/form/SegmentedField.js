import { StyleSheet, View } from 'react-native';
import { SecondaryText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';
import { useFormField } from './useFormField';

export function SegmentedField({ name, label, options, ...controlProps }) {
  const { value, onChange } = useFormField(name);
  return (
    <View style={styles.field}>
      <SecondaryText>{label}</SecondaryText>
      <SegmentedControl options={options} value={value} onChange={onChange} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
