import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApprovals, type Approval } from '../../api/approvals';
import { PagedList } from '../ui';
import ApprovalCard from './ApprovalCard';

type Props = { eventId?: string };

export default function ApprovalList({ eventId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approvals = useApprovals({ eventId });

  function openItem({ kind, id }: Approval) {
    if (kind === 'quotation') navigation.navigate('QuotationDetail', { quotationId: id });
    if (kind === 'expense') navigation.navigate('ExpenseDetail', { expenseId: id });
    if (kind === 'task') navigation.navigate('TaskDetail', { taskId: id });
  }

  return (
    <PagedList
      {...approvals}
      variant="cards"
      errorTitle={t('approvals.error')}
      keyExtractor={(approval) => approval.id}
      // The key stops a recycled row from keeping another item's busy state or open sheet.
      renderItem={(approval) => (
        <ApprovalCard key={approval.id} approval={approval} onOpen={() => openItem(approval)} />
      )}
      empty={{
        icon: 'shield-check-outline',
        title: t('approvals.empty_title'),
        message: t('approvals.empty_message'),
      }}
    />
  );
}
