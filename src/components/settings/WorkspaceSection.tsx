import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { useCurrentMember, useWorkspace } from '../../hooks/useSession';
import { joinDetails } from '../../utils/bidi';
import { ListRow, RowGroup, SectionHeader } from '../ui';

export default function WorkspaceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManageWorkspace } = usePermissions();
  const { role } = useCurrentMember();
  const workspace = useWorkspace();
  const needsLegalDetails =
    workspace.country === 'SA' && !(workspace.legalName && workspace.vatNumber);

  return (
    <>
      <SectionHeader title={t('settings.workspace.title')} />
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title={t('settings.workspace.switch')}
          subtitle={joinDetails([workspace.name, t(`auth.roles.${role}`)])}
          onPress={() => navigation.navigate('WorkspaceSwitcher')}
        />
        {canManageWorkspace && (
          <ListRow
            icon="domain"
            title={t('settings.workspace.details')}
            subtitle={t('settings.workspace.summary')}
            onPress={() => navigation.navigate('WorkspaceDetails')}
          />
        )}
        {canManageWorkspace && (
          <ListRow
            icon="file-certificate-outline"
            tone={needsLegalDetails ? 'warning' : 'primary'}
            title={t('settings.legal.title')}
            subtitle={needsLegalDetails ? t('settings.legal.missing') : t('settings.legal.summary')}
            onPress={() => navigation.navigate('LegalDetails')}
          />
        )}
        {canManageWorkspace && (
          <ListRow
            icon="account-multiple-outline"
            title={t('team.members.title')}
            subtitle={t('team.members.summary')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        {canManageWorkspace && workspace.country === 'SA' && (
          <ListRow
            icon="shield-check-outline"
            title={t('einvoicing.title')}
            subtitle={t(`settings.einvoicing.${workspace.einvoiceStatus}`)}
            onPress={() => navigation.navigate('EInvoicing')}
          />
        )}
        {canManageWorkspace && (
          <ListRow
            icon="whatsapp"
            title={t('settings.whatsapp.title')}
            subtitle={t('settings.whatsapp.summary')}
            onPress={() => navigation.navigate('WhatsAppSettings')}
          />
        )}
      </RowGroup>
    </>
  );
}
