import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/tokens';
import { useBottomInset } from '../hooks/useBottomInset';
import { AdSlot } from './AdSlot';
import { AppText } from './AppText';
import { FloatingAction } from './FloatingAction';
import { layoutStyles } from './layoutStyles';
import { PageBackground } from './PageBackground';
import { ScreenSnackbar } from './ScreenSnackbar';

/**
 * The frame of every screen. `actionWidth` is reserved on both sides to keep the title centred.
 * `floatingAction` is `{ label, onPress }`, and `footer` is a `ScreenFooter`.
 */
export function Screen({
  title,
  leftAction,
  rightAction,
  actionWidth = MIN_TOUCH_SIZE,
  floatingAction,
  footer,
  hasAdSlot = false,
  children,
}) {
  const bottomInset = useBottomInset();

  return (
    <PageBackground>
      {title ? (
        <View style={styles.header}>
          <View style={[styles.leftAction, { minWidth: actionWidth }]}>{leftAction}</View>
          <AppText
            variant="headlineSmall"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.5}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={[styles.rightAction, { minWidth: actionWidth }]}>{rightAction}</View>
        </View>
      ) : null}
      <View style={[layoutStyles.fill, { marginBottom: footer ? 0 : bottomInset }]}>
        {children}
        <View style={styles.overlay}>
          {floatingAction && <FloatingAction {...floatingAction} />}
          <ScreenSnackbar />
        </View>
      </View>
      {footer}
      {hasAdSlot && <AdSlot />}
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
  title: { flex: 1, textAlign: 'center' },
  leftAction: { flexDirection: 'row' },
  rightAction: { flexDirection: 'row', justifyContent: 'flex-end' },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
