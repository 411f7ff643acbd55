import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { RestoreButton } from '../../components/restore/RestoreButton';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSkipOnboarding } from '../../hooks/useOnboarding';

const FEATURE_ICONS = {
  nextShift: 'timer-outline',
  payday: 'cash-multiple',
  privacy: 'cellphone-lock',
};

export function WelcomePage({ onStart }) {
  const { t } = useTranslation();
  const skipMutation = useSkipOnboarding();

  const footer = (
    <ScreenFooter>
      <AppButton variant="contained" label={t('onboarding.start')} onPress={onStart} />
      <View style={layoutStyles.splitRow}>
        <RestoreButton />
        <AppButton label={t('onboarding.skip')} onPress={() => skipMutation.mutate(null)} />
      </View>
    </ScreenFooter>
  );

  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <EmptyState
          icon="calendar-month"
          hasBadges
          title={t('onboarding.welcomeTitle')}
          message={t('onboarding.welcomeMessage')}
        />
        <Card gap={0}>
          {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
            <ListRow
              key={feature}
              icon={icon}
              title={t(`onboarding.features.${feature}.title`)}
              description={t(`onboarding.features.${feature}.description`)}
            />
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
