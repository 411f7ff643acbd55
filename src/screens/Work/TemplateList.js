import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { FLOATING_ACTION_CLEARANCE } from '../../components/FloatingAction';
import { NoTemplateState } from '../../components/NoTemplateState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SPACING } from '../../constants/tokens';
import { useReorderTemplates } from '../../hooks/useTemplates';
import { TemplateRow } from './TemplateRow';

export function TemplateList({ storedEntries }) {
  // Holds the new order while it is written, so that a dropped row does not jump back.
  const [pendingEntries, setPendingEntries] = useState(null);
  const reorderMutation = useReorderTemplates(() => setPendingEntries(null));
  const templateEntries = pendingEntries ?? storedEntries;

  function moveTemplate({ from, to }) {
    if (to < 0 || to >= templateEntries.length) return;
    const reorderedEntries = reorderItems(templateEntries, from, to);
    const hasStarted = reorderMutation.mutate(reorderedEntries.map(({ template }) => template));
    if (hasStarted) setPendingEntries(reorderedEntries);
  }

  if (templateEntries.length === 0) {
    return (
      <ScreenScrollView>
        <NoTemplateState />
      </ScreenScrollView>
    );
  }

  return (
    <ReorderableList
      data={templateEntries}
      keyExtractor={({ template }) => template.id}
      renderItem={({ item, index }) => (
        <TemplateRow
          templateEntry={item}
          onMove={(offset) => moveTemplate({ from: index, to: index + offset })}
        />
      )}
      onReorder={moveTemplate}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_ACTION_CLEARANCE },
});
