import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/tokens';
import { useRotations } from '../../hooks/useRotations';
import { useTemplateEntries } from '../../hooks/useTemplates';
import { useWorkplaceOverviews } from '../../hooks/useWorkplaces';
import { RotationList } from './RotationList';
import { TemplateList } from './TemplateList';
import { WorkplaceList } from './WorkplaceList';

const EDITOR_ROUTES = {
  workplace: 'WorkplaceEditor',
  template: 'TemplateEditor',
  rotation: 'RotationEditor',
};

export function WorkScreen({ navigation }) {
  const { t } = useTranslation();
  const [section, setSection] = useState('workplace');
  const workplacesQuery = useWorkplaceOverviews();
  const templatesQuery = useTemplateEntries();
  const rotationsQuery = useRotations();
  const query = { workplace: workplacesQuery, template: templatesQuery, rotation: rotationsQuery }[
    section
  ];
  const addAction = {
    label: t(`${section}.add`),
    onPress: () => navigation.navigate(EDITOR_ROUTES[section]),
  };

  function renderList(items) {
    if (section === 'workplace') return <WorkplaceList overviews={items} />;
    if (section === 'template') return <TemplateList storedEntries={items} />;
    return <RotationList rotations={items} />;
  }

  return (
    <Screen title={t('work.title')} floatingAction={query.data?.length > 0 && addAction}>
      <View style={styles.sections}>
        <SegmentedControl
          options={Object.keys(EDITOR_ROUTES).map((value) => ({
            value,
            label: t(`${value}.listTitle`),
          }))}
          value={section}
          onChange={setSection}
        />
      </View>
      <QueryContent query={query}>{renderList}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
