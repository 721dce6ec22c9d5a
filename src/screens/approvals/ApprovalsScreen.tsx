import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import ApprovalList from '../../components/approvals/ApprovalList';
import { Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

/** The approvals of one event, opened from its Overview. */
export default function ApprovalsScreen({ route }: RootScreenProps<'Approvals'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const eventName = useEvent(eventId).data?.name;

  return (
    <Screen header={<ScreenHeader title={t('approvals.title')} subtitle={eventName} />}>
      <ApprovalList eventId={eventId} />
    </Screen>
  );
}
