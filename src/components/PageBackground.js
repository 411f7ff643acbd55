import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from './layoutStyles';

/** The page gradient, with the top and side safe-area insets as padding. */
export function PageBackground({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.pageGradientStart, colors.background]}
      start={[0, 0]}
      end={[1, 1]}
      style={[layoutStyles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
}
