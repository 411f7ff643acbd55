import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';
import { ICON_SIZE } from '../constants/tokens';

/** A decorative icon. `color` is a theme colour name or a literal colour. */
export function AppIcon({ name, size = ICON_SIZE.lg, color = 'onSurfaceVariant' }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
  );
}
