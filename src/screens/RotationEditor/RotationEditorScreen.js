import { useTranslation } from 'react-i18next';
import { findPendingQuery, PendingScreen } from '../../components/PendingScreen';
import { useRotationDraft } from '../../hooks/useRotations';
import { useTemplateEntries } from '../../hooks/useTemplates';
import { RotationForm } from './RotationForm';

/** Route parameter: `rotationId` to edit; without it, the screen creates a rotation. */
export function RotationEditorScreen({ route }) {
  const { t } = useTranslation();
  const rotationId = route.params?.rotationId;
  const draftQuery = useRotationDraft(rotationId);
  const templatesQuery = useTemplateEntries();
  const title = t(rotationId ? 'rotation.editTitle' : 'rotation.newTitle');

  const pendingQuery = findPendingQuery(draftQuery, templatesQuery);
  if (pendingQuery) return <PendingScreen title={title} query={pendingQuery} />;
  return (
    <RotationForm
      title={title}
      initialRotation={draftQuery.data}
      isStored={Boolean(rotationId)}
      templateEntries={templatesQuery.data}
    />
  );
}
