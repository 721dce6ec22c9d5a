import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, IconTile } from '../ui';
import type { CameraProblem } from './useCameraAccess';

const TEXT_KEYS = {
  denied: {
    title: 'checkin.permission.title',
    message: 'checkin.permission.message',
    action: 'checkin.permission.open_settings',
  },
  undetermined: {
    title: 'checkin.permission.title',
    message: 'checkin.permission.prompt_message',
    action: 'checkin.permission.allow',
  },
  failed: {
    title: 'checkin.permission.failed_title',
    message: 'checkin.permission.failed_message',
    action: 'common.actions.retry',
  },
} as const;

type Props = { problem: CameraProblem; onResolve: () => void };

export default function CameraProblemCard({ problem, onResolve }: Props) {
  const { t } = useTranslation();
  const { title, message, action } = TEXT_KEYS[problem];

  return (
    <Card style={styles.card}>
      <IconTile icon="camera-off-outline" tone="warning" />
      <AppText role="heading" variant="heading" align="center">
        {t(title)}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(message)}
      </AppText>
      <Button variant="secondary" compact label={t(action)} onPress={onResolve} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
