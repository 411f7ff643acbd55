import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/tokens';
import { suppressDoubleTap } from '../../stores/interactionStore';
import { AppButton } from '../AppButton';
import { layoutStyles } from '../layoutStyles';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenFooter } from '../ScreenFooter';
import { FormScrollContext } from './useFormField';

/**
 * A scrolling form whose submit button stays above the keyboard. `notice` is shown above that
 * button and `summary` beside it. `submitError` is the error of the last failed write.
 */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  submitError,
  notice,
  summary,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollToView(view) {
    view?.measureLayout(contentRef.current, (x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xl) }),
    );
  }

  function handleSubmitPress() {
    suppressDoubleTap();
    onSubmit();
  }

  const footer = (
    <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      {submitError ? (
        <Notice tone="error" message={t('errors.saveFailed')} onRetry={handleSubmitPress} />
      ) : (
        notice
      )}
      <View style={layoutStyles.row}>
        {summary && <View style={layoutStyles.fill}>{summary}</View>}
        <AppButton
          variant="contained"
          label={submitLabel}
          onPress={handleSubmitPress}
          style={summary ? layoutStyles.footerButton : layoutStyles.fill}
        />
      </View>
    </ScreenFooter>
  );

  return (
    <FormProvider {...form}>
      <FormScrollContext value={scrollToView}>
        <Screen footer={footer} {...screenProps}>
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + SPACING.xxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
          >
            <View
              ref={contentRef}
              collapsable={false}
              style={[layoutStyles.listContent, styles.content]}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        </Screen>
      </FormScrollContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
