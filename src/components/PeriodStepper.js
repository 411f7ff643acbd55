import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { layoutStyles } from './layoutStyles';

/** A title between two arrows. `previous` and `next` are `{ label, onPress, disabled? }`. */
export function PeriodStepper({
  title,
  subtitle,
  previous,
  next,
  color,
  titleVariant = 'titleLarge',
  style,
}) {
  return (
    <View style={[styles.stepper, style]}>
      <IconAction icon="chevron-left" color={color} {...previous} />
      <View style={layoutStyles.fill}>
        <AppText
          variant={titleVariant}
          color={color}
          role="heading"

          style={layoutStyles.centeredText}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="bodySmall"
            color={color ?? 'onSurfaceVariant'}
            style={layoutStyles.centeredText}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconAction icon="chevron-right" color={color} {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
