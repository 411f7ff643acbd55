import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_SHADOW } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Separator } from './Separator';
import { Touchable } from './Touchable';

export function CardHeader({ title, accessory }) {
  return (
    <View style={layoutStyles.splitRow}>
      <AppText variant="titleMedium" role="heading" style={layoutStyles.shrink}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

/** A surface with an optional `title`; `accessory` sits at the other end of the title row. */
export function Card({ title, accessory, gap = SPACING.md, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, gap }, style]}>
      {title && <CardHeader title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

/** A card of full-width pressable rows, which supply their own vertical padding. */
export function RowCard({ title, style, children }) {
  return (
    <Card title={title} gap={0} style={[title ? styles.titledRowCard : styles.rowCard, style]}>
      {children}
    </Card>
  );
}

/** A card that is one button, above an optional `footer` row. */
export function PressableCard({ onPress, footer, children }) {
  return (
    <RowCard>
      <Touchable onPress={onPress} style={[layoutStyles.fullCardWidth, styles.pressableContent]}>
        {children}
      </Touchable>
      {footer && <Separator />}
      {footer}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  pressableContent: { gap: SPACING.md, paddingVertical: SPACING.lg },
  rowCard: { paddingVertical: 0 },
  titledRowCard: { paddingBottom: SPACING.sm },
});
