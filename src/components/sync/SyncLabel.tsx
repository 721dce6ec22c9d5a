import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../offline/mutations/types';
import { AppText, Icon, Row } from '../ui';

type Props = { state: SyncState | undefined };

/** Marks a record that has unsent changes. It renders nothing for a synced one. */
export default function SyncLabel({ state }: Props) {
  const { t } = useTranslation();

  if (!state) return null;
  return (
    <Row gap="xs">
      <Icon name="cloud-upload-outline" size={16} color="textSecondary" />
      <AppText variant="label" color="textSecondary">
        {t(`sync.state.${state}`)}
      </AppText>
    </Row>
  );
}
