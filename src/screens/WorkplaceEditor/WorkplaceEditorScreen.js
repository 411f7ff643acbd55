import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/PendingScreen';
import { useWorkplaceDraft } from '../../hooks/useWorkplaces';
import { WorkplaceForm } from './WorkplaceForm';

/** Route parameter: `workplaceId` to edit; without it, the screen creates a workplace. */
export function WorkplaceEditorScreen({ route }) {
  const { t } = useTranslation();
  const workplaceId = route.params?.workplaceId;
  const draftQuery = useWorkplaceDraft(workplaceId);
  const title = t(workplaceId ? 'workplaceEditor.editTitle' : 'workplaceEditor.newTitle');
  if (!draftQuery.data) return <PendingScreen title={title} query={draftQuery} />;

  const { workplace, usage } = draftQuery.data;
  return (
    <WorkplaceForm
      title={title}
      initialWorkplace={workplace}
      usage={usage}
      isStored={Boolean(workplaceId)}
    />
  );
}
