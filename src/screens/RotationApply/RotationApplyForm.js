import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BackAction } from '../../components/BackAction';
import { CardSegment } from '../../components/CardSegment';
import { QueryFailureNotice } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SPACING } from '../../constants/tokens';
import { useApplyRotation, useRotationPreview } from '../../hooks/usePlanning';
import { suppressDoubleTap } from '../../stores/interactionStore';
import { clearSnackbars } from '../../stores/snackbarStore';
import { ApplyFooter } from './ApplyFooter';
import { OptionsCard } from './OptionsCard';
import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';
import { useRotationOptions } from './useRotationOptions';

// Keeps the cycle count above the footer, which follows the keyboard.
const KEYBOARD_BOTTOM_OFFSET = 112;

function PreviewScrollView(scrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_BOTTOM_OFFSET} {...scrollViewProps} />;
}

export function RotationApplyForm({ initialOptions, rotations, templateEntries, workplaces }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { options, updateOptions, request, errorMessage } = useRotationOptions(
    initialOptions,
    rotations,
  );
  const previewQuery = useRotationPreview(request);
  const applyMutation = useApplyRotation();
  const plan = request.range && previewQuery.data;

  // An Undo from the previous screen would change shifts behind the preview.
  useEffect(() => clearSnackbars(), []);

  useEffect(() => {
    if (applyMutation.isSuccess) navigation.popTo('Tabs', { screen: 'Calendar' });
  }, [applyMutation.isSuccess, navigation]);

  function applyRequest() {
    suppressDoubleTap();
    applyMutation.mutate(request);
  }

  const header = (
    <View style={styles.header}>
      <OptionsCard
        options={options}
        rotation={request.rotation}
        rotations={rotations}
        templateEntries={templateEntries}
        workplaces={workplaces}
        errorMessage={errorMessage}
        onChange={updateOptions}
      />
      <QueryFailureNotice query={previewQuery} />
      {plan && <PreviewHeader plan={plan} options={options} onChange={updateOptions} />}
    </View>
  );
  const footer = (
    <ApplyFooter
      isInvalid={Boolean(errorMessage)}
      plan={plan}
      isComplete={applyMutation.isSuccess}
      onApply={applyRequest}
    />
  );

  return (
    <Screen title={t('rotationApply.title')} leftAction={<BackAction />} footer={footer}>
      <ScreenList
        header={header}
        data={plan?.days ?? []}
        keyExtractor={(day) => day.date}
        renderScrollComponent={PreviewScrollView}
        renderItem={({ item, index }) => (
          <CardSegment isLast={item === plan?.days.at(-1)}>
            <PreviewRow day={item} showsMonth={index === 0 || item.date.endsWith('-01')} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
