import type { Schemas } from '../api/sendRequest';
import type { User, Workspace } from '../stores/sessionStore';
import type { StorageScope } from '../stores/storageScope';

export type Role = Schemas['Member']['role'];

export const TEST_TOKEN = 'header.payload.signature-1';

export const TEST_SCOPE: StorageScope = { userId: 'user-1', workspaceId: 'workspace-1' };

export function buildUser(role: Role = 'owner', overrides: Partial<User> = {}): User {
  const { userId, workspaceId } = TEST_SCOPE;
  return {
    id: userId,
    email: 'noura@sadu.example',
    name: 'Noura Khaled',
    locale: 'en',
    member: { id: 'member-1', workspaceId, role, displayName: 'Noura Khaled' },
    memberships: [{ workspaceId, workspaceName: 'Sadu Events', role }],
    ...overrides,
  };
}

export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    id: TEST_SCOPE.workspaceId,
    name: 'Sadu Events',
    country: 'SA',
    currency: 'SAR',
    timezone: 'Asia/Riyadh',
    locale: 'en',
    defaultVatRate: '0.15',
    legalName: null,
    vatNumber: null,
    crNumber: null,
    street: null,
    buildingNumber: null,
    district: null,
    city: null,
    postalCode: null,
    paymentInstructions: null,
    logoId: null,
    logoUrl: null,
    einvoiceStatus: 'none',
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}
