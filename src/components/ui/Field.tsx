import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Row from './Row';

export type FieldProps = {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
};

type Props = FieldProps & { children: ReactNode };

/** The label above an input, and its error or hint below. */
export default function Field({
  label,
  optional = false,
  hint,
  error,
  containerStyle,
  children,
}: Props) {
  const { t } = useTranslation();

  return (
    <View style={[styles.field, containerStyle]}>
      <Row gap="xs" wrap>
        <AppText variant="label">{label}</AppText>
        {optional && (
          <AppText variant="small" color="textSecondary">
            {t('common.form.optional')}
          </AppText>
        )}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});
