import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutStyles } from '../components/layoutStyles';
import { usePreferences } from '../hooks/usePreferences';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaydayScreen } from '../screens/Payday/PaydayScreen';
import { PayslipEditorScreen } from '../screens/PayslipEditor/PayslipEditorScreen';
import { RateEditorScreen } from '../screens/RateEditor/RateEditorScreen';
import { RotationApplyScreen } from '../screens/RotationApply/RotationApplyScreen';
import { RotationEditorScreen } from '../screens/RotationEditor/RotationEditorScreen';
import { ShiftEditorScreen } from '../screens/ShiftEditor/ShiftEditorScreen';
import { TemplateEditorScreen } from '../screens/TemplateEditor/TemplateEditorScreen';
import { WorkplaceEditorScreen } from '../screens/WorkplaceEditor/WorkplaceEditorScreen';
import { YearScreen } from '../screens/Year/YearScreen';
import { YearSettingsScreen } from '../screens/YearSettings/YearSettingsScreen';
import { suppressDoubleTap } from '../stores/interactionStore';
import { DialogBackground } from './DialogBackground';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { deviceState } = usePreferences();
  const screenOptions = {
    headerShown: false,
    cardStyle: layoutStyles.fill,
    animation: useReducedMotion() ? 'none' : undefined,
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <DialogBackground>
        <Stack.Navigator
          screenOptions={screenOptions}
          screenListeners={{ blur: suppressDoubleTap }}
        >
          {deviceState.hasCompletedOnboarding ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {/* With an id, a pressed reminder opens a second editor instead of replacing unsaved input. */}
              <Stack.Screen
                name="ShiftEditor"
                component={ShiftEditorScreen}
                getId={({ params }) => params?.shiftId}
              />
              <Stack.Screen name="Payday" component={PaydayScreen} />
              <Stack.Screen name="WorkplaceEditor" component={WorkplaceEditorScreen} />
              <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
              <Stack.Screen name="RotationEditor" component={RotationEditorScreen} />
              <Stack.Screen name="RotationApply" component={RotationApplyScreen} />
              <Stack.Screen name="RateEditor" component={RateEditorScreen} />
              <Stack.Screen name="PayslipEditor" component={PayslipEditorScreen} />
              <Stack.Screen name="Year" component={YearScreen} />
              <Stack.Screen name="YearSettings" component={YearSettingsScreen} />
              <Stack.Screen name="Export" component={ExportScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </DialogBackground>
    </NavigationContainer>
  );
}
