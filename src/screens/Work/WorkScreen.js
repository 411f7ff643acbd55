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

export function WorkScreen({ navigation }) {
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState('workplace');
  const sections = {
    workplace: {
      query: useWorkplaceOverviews(),
      List: WorkplaceList,
      editorRoute: 'WorkplaceEditor',
    },
    template: { query: useTemplateEntries(), List: TemplateList, editorRoute: 'TemplateEditor' },
    rotation: { query: useRotations(), List: RotationList, editorRoute: 'RotationEditor' },
  };
  const { query, List, editorRoute } = sections[sectionName];
  const addAction = {
    label: t(`${sectionName}.add`),
    onPress: () => navigation.navigate(editorRoute),
  };

  return (
    <Screen title={t('tabs.Work')} floatingAction={query.data?.length > 0 && addAction}>
      <View style={styles.sections}>
        <SegmentedControl
          options={Object.keys(sections).map((value) => ({
            value,
            label: t(`${value}.listTitle`),
          }))}
          value={sectionName}
          onChange={setSectionName}
        />
      </View>
      <QueryContent query={query}>{(items) => <List items={items} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
