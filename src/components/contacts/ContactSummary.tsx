import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '../../api/contacts';
import { usePermissions } from '../../hooks/usePermissions';
import type { Queued } from '../../offline/mutations/types';
import { spacing } from '../../theme';
import SyncLabel from '../sync/SyncLabel';
import { AppText, Avatar, Row, SectionHeader } from '../ui';
import ContactActions from './ContactActions';
import ContactDetailsSection from './ContactDetailsSection';
import ContactKindBadge from './ContactKindBadge';
import ContactTotalsCard from './ContactTotalsCard';

type Props = { contact: Queued<Contact> };

/** Everything on Contact detail above the timeline's rows. */
export default function ContactSummary({ contact }: Props) {
  const { t } = useTranslation();
  const { canViewFinance } = usePermissions();

  return (
    <>
      <Row gap="md">
        <Avatar name={contact.name} size={60} />
        <View style={styles.identity}>
          <AppText role="heading" variant="title">
            {contact.name}
          </AppText>
          <Row wrap>
            <ContactKindBadge kind={contact.kind} />
            {contact.company && (
              <AppText variant="small" color="textSecondary" style={styles.company}>
                {contact.company}
              </AppText>
            )}
            <SyncLabel state={contact.syncState} />
          </Row>
        </View>
      </Row>
      <ContactActions contact={contact} />
      {canViewFinance && <ContactTotalsCard contact={contact} />}
      <ContactDetailsSection contact={contact} />
      <SectionHeader title={t('contacts.timeline.title')} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, gap: spacing.xs },
  company: { flexShrink: 1 },
});
