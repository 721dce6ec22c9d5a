import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

type Props = {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Defaults to the navigator's `goBack`. Null hides the back button. */
  onBack?: (() => void) | null;
};

export default function ScreenHeader({ title, subtitle, actions, onBack }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      {onBack !== null && (
        <IconButton
          icon="arrow-left"
          label={t('common.actions.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={[styles.titles, onBack === null && styles.titlesWithoutBack]}>
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 6, paddingTop: spacing.xs },
  titles: { flex: 1 },
  titlesWithoutBack: { paddingStart: 10 },
});
