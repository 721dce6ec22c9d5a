import { useCurrentMember } from './useSession';

interface Permissions {
  /** Workspace settings, members, e-invoicing and WhatsApp set-up, deletion. */
  canManageWorkspace: boolean;
  /** Events, registration, microsites, messages, tasks, editing contacts, guest export. */
  canManageEvents: boolean;
  /** Quotations, invoices, payments, profit and reports. */
  canViewFinance: boolean;
  canApprove: boolean;
}

/** What the member's role allows. It decides what is shown; the server enforces the rules. */
export function usePermissions(): Permissions {
  const { role } = useCurrentMember();
  const isOwnerOrManager = role !== 'staff';
  return {
    canManageWorkspace: role === 'owner',
    canManageEvents: isOwnerOrManager,
    canViewFinance: isOwnerOrManager,
    canApprove: isOwnerOrManager,
  };
}
