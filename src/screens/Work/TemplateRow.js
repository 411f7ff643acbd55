import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppIcon } from '../../components/AppIcon';
import { Card } from '../../components/Card';
import { ColorBarRow } from '../../components/ColorBarRow';
import { SPACING } from '../../constants/tokens';
import { joinDetails } from '../../formatters/text';
import { formatTimeRange } from '../../formatters/time';
import { playHaptic } from '../../hooks/feedback';

// A drag that starts after the finger has lifted never ends, so a tap must not start one.
const HANDLE_DELAY_MS = 120;
const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

function formatDescription({ template, workplace }, t) {
  return [
    joinDetails(
      formatTimeRange(template, t),
      template.breakMin > 0 && t('template.breakLength', { minutes: template.breakMin }),
    ),
    joinDetails(workplace.name, workplace.archived && t('workplace.archived')),
  ].join('\n');
}

/** `onMove(offset)` serves the accessibility actions that replace dragging. */
export function TemplateRow({ templateEntry, onMove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startDrag = useReorderableDrag();
  const { template, workplace } = templateEntry;

  function handleDragStart() {
    playHaptic();
    startDrag();
  }

  return (
    <Card gap={0} style={styles.card}>
      <ColorBarRow
        color={workplace.color}
        title={template.name}
        description={formatDescription(templateEntry, t)}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
        onLongPress={handleDragStart}
        style={styles.content}
      />
      <Pressable
        role="button"
        aria-label={t('template.reorder', { name: template.name })}
        accessibilityActions={Object.keys(MOVE_OFFSETS).map((name) => ({
          name,
          label: t(`template.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => onMove(MOVE_OFFSETS[nativeEvent.actionName])}
        onLongPress={handleDragStart}
        delayLongPress={HANDLE_DELAY_MS}
        style={styles.handle}
      >
        <AppIcon name="drag-horizontal-variant" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, marginBottom: SPACING.sm },
  content: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  handle: { width: 52, alignItems: 'center', justifyContent: 'center' },
});
