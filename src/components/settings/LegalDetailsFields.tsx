import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../hooks/useSession';
import { FormTextField, FormVatNumberField } from '../form';
import { AppText, SectionHeader } from '../ui';
import type { useLegalDetailsForm } from './useLegalDetailsForm';

type Props = { control: ReturnType<typeof useLegalDetailsForm>['form']['control'] };

export default function LegalDetailsFields({ control }: Props) {
  const { t } = useTranslation();
  const { country } = useWorkspace();
  // Saudi registration, building and postal numbers hold digits only; others may hold letters.
  const numberInputMode = country === 'SA' ? 'numeric' : 'text';

  return (
    <>
      <AppText color="textSecondary">{t('settings.legal.intro')}</AppText>
      <FormTextField
        control={control}
        name="legalName"
        label={t('settings.legal.legal_name')}
        autoComplete="organization"
        nextField="vatNumber"
      />
      <FormVatNumberField
        control={control}
        name="vatNumber"
        label={t('settings.legal.vat_number')}
        country={country}
        nextField="crNumber"
      />
      <FormTextField
        control={control}
        name="crNumber"
        label={t('settings.legal.cr_number')}
        kind="digits"
        inputMode={numberInputMode}
        nextField="buildingNumber"
        optional
      />
      <SectionHeader title={t('settings.legal.address')} />
      <FormTextField
        control={control}
        name="buildingNumber"
        label={t('settings.legal.building_number')}
        kind="digits"
        inputMode={numberInputMode}
        nextField="street"
        optional
      />
      <FormTextField
        control={control}
        name="street"
        label={t('settings.legal.street')}
        autoComplete="street-address"
        nextField="district"
        optional
      />
      <FormTextField
        control={control}
        name="district"
        label={t('settings.legal.district')}
        nextField="city"
        optional
      />
      <FormTextField
        control={control}
        name="city"
        label={t('settings.legal.city')}
        nextField="postalCode"
        optional
      />
      <FormTextField
        control={control}
        name="postalCode"
        label={t('settings.legal.postal_code')}
        kind="digits"
        inputMode={numberInputMode}
        autoComplete="postal-code"
        optional
      />
    </>
  );
}
