import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContact, useTimeline } from '../../api/contacts';
import QueryScreen from '../../components/app/QueryScreen';
import ContactMenu from '../../components/contacts/ContactMenu';
import ContactSummary from '../../components/contacts/ContactSummary';
import ConvertLeadButton from '../../components/contacts/ConvertLeadButton';
import NoteSheet from '../../components/contacts/NoteSheet';
import TimelineRow from '../../components/contacts/TimelineRow';
import { Button, Footer, ListSkeleton, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/types';

export default function ContactDetailScreen({ route }: RootScreenProps<'ContactDetail'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { canManageEvents } = usePermissions();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const contactQuery = useContact(route.params.contactId);
  const timeline = useTimeline(route.params.contactId);

  return (
    <QueryScreen
      query={contactQuery}
      header={<ScreenHeader />}
      errorTitle={t('contacts.detail.error')}
      skeleton={<ListSkeleton variant="detail" />}
    >
      {(contact) => (
        <Screen
          header={<ScreenHeader actions={canManageEvents && <ContactMenu contact={contact} />} />}
          footer={
            <Footer>
              {canManageEvents && contact.kind === 'lead' && <ConvertLeadButton lead={contact} />}
              <Button
                label={t('contacts.note.add')}
                icon="plus"
                onPress={() => setIsAddingNote(true)}
              />
            </Footer>
          }
        >
          <PagedList
            {...timeline}
            header={<ContactSummary contact={contact} />}
            keyExtractor={(item) => item.id}
            renderItem={(item) => <TimelineRow item={item} />}
            onRefresh={() => queryClient.invalidateQueries()}
            errorTitle={t('contacts.timeline.error')}
            empty={{
              compact: true,
              icon: 'timeline-text-outline',
              title: t('contacts.timeline.empty_title'),
              message: t('contacts.timeline.empty_message'),
            }}
          />
          <NoteSheet
            contact={contact}
            visible={isAddingNote}
            onClose={() => setIsAddingNote(false)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
