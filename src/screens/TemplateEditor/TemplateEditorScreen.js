import { useTranslation } from 'react-i18next';
import { BackAction } from '../../components/BackAction';
import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { findPendingQuery, PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { assignDefaultWorkplace } from '../../domain/workplace';
import { useTemplateDraft } from '../../hooks/useTemplates';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { TemplateForm } from './TemplateForm';

/** Route parameters: `templateId` to edit, or the optional shift `preset` of a new template. */
export function TemplateEditorScreen({ route }) {
  const { t } = useTranslation();
  const { templateId, preset } = route.params ?? {};
  const draftQuery = useTemplateDraft({ templateId, preset });
  const workplacesQuery = useWorkplaces();
  const title = t(templateId ? 'template.editTitle' : 'template.newTitle');

  const pendingQuery = findPendingQuery(draftQuery, workplacesQuery);
  if (pendingQuery) return <PendingScreen title={title} query={pendingQuery} />;

  const workplaces = workplacesQuery.data;
  const template = assignDefaultWorkplace(draftQuery.data.template, workplaces);
  if (!template.workplaceId) {
    return (
      <Screen title={title} leftAction={<BackAction />}>
        <NoWorkplaceState hasArchivedWorkplaces={workplaces.length > 0} />
      </Screen>
    );
  }
  return (
    <TemplateForm
      title={title}
      initialTemplate={template}
      rotations={draftQuery.data.rotations}
      isStored={Boolean(templateId)}
      workplaces={workplaces}
    />
  );
}
