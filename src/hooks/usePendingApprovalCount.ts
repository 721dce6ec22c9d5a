import { useApprovals } from '../api/approvals';
import { usePermissions } from './usePermissions';

/** The number of items that await this member's approval. The Tasks tab shows it as a badge. */
export function usePendingApprovalCount(): number {
  const { canApprove } = usePermissions();
  const { firstPage } = useApprovals({ enabled: canApprove });
  return canApprove ? (firstPage?.actionableCount ?? 0) : 0;
}
