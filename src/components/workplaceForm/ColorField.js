import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZE, RADIUS } from '../../constants/tokens';
import { WORKPLACE_COLORS } from '../../domain/workplace';
import { AppIcon } from '../AppIcon';
import { SecondaryText } from '../AppText';
import { useFormField } from '../form/useFormField';
import { Touchable } from '../Touchable';

export function ColorField() {
  const { t } = useTranslation();
  const { value, onChange } = useFormField('color');
  return (
    <View>
      <SecondaryText>{t('workplace.color')}</SecondaryText>
      <View role="radiogroup" style={styles.grid}>
        {Object.entries(WORKPLACE_COLORS).map(([colorName, color]) => {
          const isSelected = color === value.toUpperCase();
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`workplace.colors.${colorName}`)}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={styles.cell}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <AppIcon name="check-bold" size={ICON_SIZE.md} color="onHero" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { width: '25%', padding: 6, borderRadius: RADIUS.card },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
