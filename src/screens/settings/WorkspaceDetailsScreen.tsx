import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRegions, useUpdateWorkspace } from '../../api/accounts';
import QueryScreen from '../../components/app/QueryScreen';
import { getRegionOptions } from '../../components/auth/regionOptions';
import {
  FormScreen,
  FormSelectField,
  FormTextField,
  optionalText,
  requiredText,
} from '../../components/form';
import ImageField from '../../components/media/ImageField';
import { ScreenHeader, useToast } from '../../components/ui';
import { useWorkspace } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { buildRequest } from '../../offline/mutations/requests';

const workspaceDetailsSchema = z.object({
  name: requiredText(100),
  currency: requiredText(3),
  timezone: requiredText(100),
  paymentInstructions: optionalText(1000),
});

export default function WorkspaceDetailsScreen({
  navigation,
}: RootScreenProps<'WorkspaceDetails'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id, logoId, name, country, currency, timezone, paymentInstructions } = useWorkspace();
  const regionsQuery = useRegions();
  const updateWorkspace = useUpdateWorkspace();
  const form = useForm({
    resolver: zodResolver(workspaceDetailsSchema),
    defaultValues: { name, currency, timezone, paymentInstructions: paymentInstructions ?? '' },
  });
  const title = t('settings.workspace.details');
  const isSaudi = country === 'SA';

  async function saveDetails(values: z.output<typeof workspaceDetailsSchema>) {
    await updateWorkspace.mutateAsync(values);
    showToast(t('settings.saved'), 'success');
    navigation.goBack();
  }

  return (
    <QueryScreen query={regionsQuery} header={<ScreenHeader title={title} />}>
      {(regions) => (
        <FormScreen
          form={form}
          title={title}
          submitLabel={t('common.actions.save')}
          onSubmit={saveDetails}
        >
          <ImageField
            label={t('settings.workspace.logo')}
            hint={t('settings.workspace.logo_hint')}
            purpose="logo"
            recordId={id}
            mediaId={logoId}
            buildSaveRequest={(mediaId) =>
              buildRequest('patch', '/workspace', { body: { logoId: mediaId } })
            }
          />
          <FormTextField
            control={form.control}
            name="name"
            label={t('auth.create_workspace.name')}
          />
          <FormSelectField
            control={form.control}
            name="currency"
            label={t('auth.create_workspace.currency')}
            hint={
              isSaudi
                ? t('auth.create_workspace.saudi_currency_hint')
                : t('settings.workspace.currency_hint')
            }
            options={getRegionOptions(regions.currencies)}
            disabled={isSaudi}
          />
          <FormSelectField
            control={form.control}
            name="timezone"
            label={t('settings.workspace.timezone')}
            hint={t('settings.workspace.timezone_hint')}
            options={getRegionOptions(regions.timezones)}
          />
          <FormTextField
            control={form.control}
            name="paymentInstructions"
            kind="multiline"
            label={t('settings.workspace.payment_instructions')}
            hint={t('settings.workspace.payment_instructions_hint')}
            optional
          />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
