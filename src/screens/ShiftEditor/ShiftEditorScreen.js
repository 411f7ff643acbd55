import { useTranslation } from 'react-i18next';
import { BackAction } from '../../components/BackAction';
import { EmptyState } from '../../components/EmptyState';
import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { findPendingQuery, PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { filterActiveWorkplaces } from '../../domain/workplace';
import { useShiftDraft } from '../../hooks/useShifts';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { ShiftForm } from './ShiftForm';

/** Route parameters: `shiftId` to edit, or the optional `date` and `workplaceId` of a new shift. */
export function ShiftEditorScreen({ route }) {
  const { t } = useTranslation();
  const { shiftId, date, workplaceId } = route.params ?? {};
  const draftQuery = useShiftDraft({ shiftId, date, workplaceId });
  const workplacesQuery = useWorkplaces();
  const title = t(shiftId ? 'shiftEditor.editTitle' : 'shiftEditor.newTitle');

  const pendingQuery = findPendingQuery(draftQuery, workplacesQuery);
  if (pendingQuery) return <PendingScreen title={title} query={pendingQuery} />;

  const { shift } = draftQuery.data;
  const workplaces = workplacesQuery.data;
  // The first shift has no workplace to copy, and the user may create one from this screen.
  const initialWorkplaceId = shift?.workplaceId ?? filterActiveWorkplaces(workplaces)[0]?.id;
  if (!shift || !initialWorkplaceId) {
    return (
      <Screen title={title} leftAction={<BackAction />}>
        {shift ? (
          <NoWorkplaceState />
        ) : (
          <EmptyState icon="calendar-remove" title={t('shiftEditor.notFound')} />
        )}
      </Screen>
    );
  }

  return (
    <ShiftForm
      initialShift={{ ...shift, workplaceId: initialWorkplaceId }}
      isStored={Boolean(shiftId)}
      workplaces={workplaces}
    />
  );
}
