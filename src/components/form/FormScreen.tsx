import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Footer from '../ui/Footer';
import { layoutStyles, useBottomInset } from '../ui/layout';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import { FocusFieldContext } from './FocusFieldContext';
import { useFormSubmission, type FormSubmissionProps } from './useFormSubmission';

type Props<Values extends FieldValues, Output> = FormSubmissionProps<Values, Output> & {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  onBack?: (() => void) | null;
  submitLabel: string;
  /** Disables the submit button and is displayed above it. */
  disabledReason?: string;
  /** A button before the submit button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
};

export default function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  title,
  subtitle,
  headerActions,
  onBack,
  submitLabel,
  disabledReason,
  secondaryAction,
  children,
}: Props<Values, Output>) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const {
    isDirty,
    isSubmitting,
    isSubmitSuccessful,
    rootError,
    submitForm,
    confirmDiscard,
    focusField,
  } = useFormSubmission({ form, onSubmit });

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // A screen that stays open after saving has no unsaved edits.
  useEffect(() => {
    if (isSubmitSuccessful) form.reset(form.getValues());
  }, [form, isSubmitSuccessful]);

  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} onBack={onBack} />
      }
      footer={
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {rootError ? (
            <View style={[layoutStyles.readableWidth, styles.error]}>
              <Banner tone="danger" message={rootError} />
            </View>
          ) : null}
          <Footer note={disabledReason}>
            {secondaryAction}
            <Button
              label={submitLabel}
              busy={isSubmitting}
              disabled={!!disabledReason}
              onPress={submitForm}
            />
          </Footer>
        </KeyboardStickyView>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <FocusFieldContext value={focusField}>{children}</FocusFieldContext>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xxl },
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
