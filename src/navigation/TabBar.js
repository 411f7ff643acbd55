import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACING } from '../constants/tokens';

// An inactive tab uses the `-outline` variant of its icon.
const TAB_ICONS = {
  Home: 'home',
  Calendar: 'calendar-month',
  Summary: 'chart-box',
  Work: 'briefcase',
  Settings: 'cog',
};

// iOS has no accessibility trait for the `tab` role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function Tab({ routeName, isActive, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`tabs.${routeName}`);
  const color = isActive ? 'primary' : 'onSurfaceVariant';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isActive ? colors.primaryContainer : colors.surface },
        ]}
      >
        <AppIcon
          name={isActive ? TAB_ICONS[routeName] : `${TAB_ICONS[routeName]}-outline`}
          color={color}
        />
      </View>
      <AppText
        variant={isActive ? 'labelMedium' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          routeName={route.name}
          isActive={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
