import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactMutations, type Contact } from '../../api/contacts';
import { useQueuedAction } from '../sync/useQueuedAction';
import { Button } from '../ui';

type Props = { lead: Contact };

export default function ConvertLeadButton({ lead }: Props) {
  const { t } = useTranslation();
  const runAction = useQueuedAction();
  const { updateContact } = useContactMutations();
  const [isBusy, setIsBusy] = useState(false);

  async function convertLead() {
    setIsBusy(true);
    await runAction(updateContact(lead, { kind: 'client' }), t('contacts.convert.done'));
    setIsBusy(false);
  }

  return (
    <Button
      label={t('contacts.convert.action')}
      variant="secondary"
      busy={isBusy}
      onPress={convertLead}
    />
  );
}
