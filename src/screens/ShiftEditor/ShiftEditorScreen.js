import { useTranslation } from 'react-i18next';
import { BackAction } from '../../components/BackAction';
import { EmptyState } from '../../components/EmptyState';
import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { findPendingQuery, PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { assignDefaultWorkplace } from '../../domain/workplace';
import { useShiftDraft } from '../../hooks/useShifts';
import { useActiveTemplateEntries } from '../../hooks/useTemplates';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { ShiftForm } from './ShiftForm';

/** The route parameters are those of `loadShiftDraft`. */
export function ShiftEditorScreen({ route }) {
  const { t } = useTranslation();
  const draftQuery = useShiftDraft(route.params ?? {});
  const workplacesQuery = useWorkplaces();
  const templatesQuery = useActiveTemplateEntries();
  const title = t(route.params?.shiftId ? 'shiftEditor.editTitle' : 'shiftEditor.newTitle');

  const pendingQuery = findPendingQuery(draftQuery, workplacesQuery, templatesQuery);
  if (pendingQuery) return <PendingScreen title={title} query={pendingQuery} />;

  const draft = draftQuery.data;
  const workplaces = workplacesQuery.data;
  const shift = draft.shift && assignDefaultWorkplace(draft.shift, workplaces);
  if (!shift?.workplaceId) {
    return (
      <Screen title={title} leftAction={<BackAction />}>
        {shift ? (
          <NoWorkplaceState hasArchivedWorkplaces={workplaces.length > 0} />
        ) : (
          <EmptyState icon="calendar-remove" title={t('shiftEditor.notFound')} />
        )}
      </Screen>
    );
  }

  return (
    <ShiftForm
      isStoredInitially={Boolean(route.params?.shiftId)}
      draft={{ ...draft, shift }}
      workplaces={workplaces}
      templates={templatesQuery.data.map(({ template }) => template)}
    />
  );
}
