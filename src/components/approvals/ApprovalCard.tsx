import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Approval } from '../../api/approvals';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentMember, useWorkspace } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { getCategoryIcon } from '../expenses/expenseCategories';
import { Card, ListRow, type IconName } from '../ui';
import ApprovalActions from './ApprovalActions';

const KIND_ICONS: Record<'quotation' | 'task', IconName> = {
  quotation: 'file-document-edit-outline',
  task: 'checkbox-marked-circle-outline',
};

type Props = { approval: Approval; onOpen: () => void };

export default function ApprovalCard({ approval, onOpen }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = useWorkspace();
  const member = useCurrentMember();
  const { kind, title, amount } = approval;
  const author = approval.authorId === member.id ? t('approvals.you') : approval.authorName;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={kind === 'expense' ? getCategoryIcon(title) : KIND_ICONS[kind]}
        title={title}
        subtitle={joinDetails([t(`approvals.kind.${kind}`), author, approval.eventName])}
        value={amount === null ? undefined : formatMoney(amount, currency)}
        showChevron={false}
        onPress={onOpen}
      />
      <View style={styles.actions}>
        <ApprovalActions item={approval} title={title} canApprove={approval.canApprove} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
