import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText, SecondaryText } from '../../components/AppText';
import { RotationGrid } from '../../components/calendar/RotationGrid';
import { PressableCard } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { NoRotationState } from '../../components/NoRotationState';
import { QueryContent } from '../../components/QueryContent';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { formatRotationCycle } from '../../formatters/rotation';
import { useToday } from '../../hooks/useClock';
import { useTemplateEntries } from '../../hooks/useTemplates';

function RotationCard({ rotation, templateEntries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const applyRow = (
    <ListRow
      icon="calendar-sync-outline"
      color="primary"
      title={t('rotation.addToCalendar')}
      onPress={() =>
        navigation.navigate('RotationApply', { rotationId: rotation.id, startDate: today })
      }
    />
  );

  return (
    <PressableCard
      footer={applyRow}
      onPress={() => navigation.navigate('RotationEditor', { rotationId: rotation.id })}
    >
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText variant="titleMedium">{rotation.name}</AppText>
          <SecondaryText>{formatRotationCycle(rotation.days, t)}</SecondaryText>
        </View>
        <AppIcon name="chevron-right" />
      </View>
      <RotationGrid days={rotation.days} templateEntries={templateEntries} />
    </PressableCard>
  );
}

export function RotationList({ rotations }) {
  const templatesQuery = useTemplateEntries();
  if (rotations.length === 0) return <NoRotationState />;
  return (
    <QueryContent query={templatesQuery}>
      {(templateEntries) => (
        <ScreenScrollView hasBottomClearance>
          {rotations.map((rotation) => (
            <RotationCard key={rotation.id} rotation={rotation} templateEntries={templateEntries} />
          ))}
        </ScreenScrollView>
      )}
    </QueryContent>
  );
}
