import { useTranslation } from 'react-i18next';
import { BackAction } from '../../components/BackAction';
import { NoRotationState } from '../../components/NoRotationState';
import { findPendingQuery, PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { useRotations } from '../../hooks/useRotations';
import { useTemplateEntries } from '../../hooks/useTemplates';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { RotationApplyForm } from './RotationApplyForm';

/** Route parameters: `startDate` and the optional `rotationId`. */
export function RotationApplyScreen({ route }) {
  const { t } = useTranslation();
  const rotationsQuery = useRotations();
  const templatesQuery = useTemplateEntries();
  const workplacesQuery = useWorkplaces();

  const pendingQuery = findPendingQuery(rotationsQuery, templatesQuery, workplacesQuery);
  if (pendingQuery) return <PendingScreen title={t('rotationApply.title')} query={pendingQuery} />;
  if (rotationsQuery.data.length === 0) {
    return (
      <Screen title={t('rotationApply.title')} leftAction={<BackAction />}>
        <NoRotationState />
      </Screen>
    );
  }
  return (
    <RotationApplyForm
      initialOptions={route.params}
      rotations={rotationsQuery.data}
      templateEntries={templatesQuery.data}
      workplaces={workplacesQuery.data}
    />
  );
}
