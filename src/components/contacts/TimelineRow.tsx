import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useContactMutations, type TimelineItem } from '../../api/contacts';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermissions } from '../../hooks/usePermissions';
import { useCurrentMember, useWorkspace } from '../../hooks/useSession';
import type { Queued } from '../../offline/mutations/types';
import { spacing, type Tone } from '../../theme';
import SyncLabel from '../sync/SyncLabel';
import { useQueuedAction } from '../sync/useQueuedAction';
import { AppText, IconButton, IconTile, Row, Touchable, useConfirm, type IconName } from '../ui';
import { useTimelineText } from './useTimelineText';

const KIND_TILES: Record<TimelineItem['kind'], { icon: IconName; tone: Tone }> = {
  note: { icon: 'note-text-outline', tone: 'warning' },
  event: { icon: 'calendar-star', tone: 'info' },
  quotation: { icon: 'file-document-edit-outline', tone: 'primary' },
  invoice: { icon: 'receipt-text-outline', tone: 'primary' },
  credit_note: { icon: 'receipt-text-minus-outline', tone: 'danger' },
  payment: { icon: 'cash-check', tone: 'success' },
  refund: { icon: 'cash-refund', tone: 'danger' },
  reversal: { icon: 'cash-remove', tone: 'danger' },
  expense: { icon: 'wallet-outline', tone: 'primary' },
  message: { icon: 'message-text-outline', tone: 'info' },
};

type Props = { item: Queued<TimelineItem> };

export default function TimelineRow({ item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useQueuedAction();
  const member = useCurrentMember();
  const { timezone } = useWorkspace();
  const { canManageEvents } = usePermissions();
  const { formatRelativeDay } = useFormatters();
  const { deleteNote } = useContactMutations();
  const { title, subtitle } = useTimelineText(item);
  const { kind, targetId } = item;

  function openRecord() {
    if (kind === 'event' || kind === 'message') {
      navigation.navigate('EventHome', { eventId: targetId });
    } else if (kind === 'quotation') {
      navigation.navigate('QuotationDetail', { quotationId: targetId });
    } else if (kind === 'expense') {
      navigation.navigate('ExpenseDetail', { expenseId: targetId });
    } else {
      navigation.navigate('InvoiceDetail', { invoiceId: targetId });
    }
  }

  async function confirmNoteDeletion() {
    const isConfirmed = await confirm({
      title: t('contacts.note.delete_title'),
      message: t('contacts.note.delete_message'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await runAction(deleteNote(item), t('contacts.note.deleted'));
  }

  const canDelete = kind === 'note' && (canManageEvents || item.authorId === member.id);
  const content = (
    <>
      <IconTile {...KIND_TILES[kind]} />
      <View style={styles.fill}>
        <Row style={styles.top}>
          <AppText variant="bodyStrong" style={styles.fill}>
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary" style={styles.date}>
            {formatRelativeDay(item.occurredAt, timezone)}
          </AppText>
        </Row>
        <Row gap="xs" style={styles.top}>
          <AppText
            variant="small"
            color="textSecondary"
            selectable={kind === 'note'}
            style={styles.fill}
          >
            {subtitle}
          </AppText>
          {canDelete && (
            <View style={styles.deleteButton}>
              <IconButton
                icon="trash-can-outline"
                color="textSecondary"
                label={t('contacts.note.delete_action')}
                onPress={confirmNoteDeletion}
              />
            </View>
          )}
        </Row>
        <SyncLabel state={item.syncState} />
      </View>
    </>
  );

  if (kind === 'note') return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={openRecord} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  top: { alignItems: 'flex-start' },
  date: { paddingTop: 2 },
  // The touch target overlaps the row's padding, so that it does not make a short note taller.
  deleteButton: { marginTop: -spacing.xs, marginBottom: -spacing.md, marginEnd: -spacing.md },
});
