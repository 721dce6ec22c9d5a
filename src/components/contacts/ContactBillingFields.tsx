import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegions } from '../../api/accounts';
import { useWorkspace } from '../../hooks/useSession';
import { getRegionOptions } from '../auth/regionOptions';
import { FormSelectField, FormSwitchField, FormTextField, FormVatNumberField } from '../form';
import { ExpandableSection } from '../ui';
import type { ContactFormControl } from './useContactForm';

const TEXT_FIELDS = [
  { name: 'crNumber', labelKey: 'cr_number', isNumber: true },
  { name: 'buildingNumber', labelKey: 'building_number', isNumber: true },
  { name: 'street', labelKey: 'street', isNumber: false },
  { name: 'district', labelKey: 'district', isNumber: false },
  { name: 'city', labelKey: 'city', isNumber: false },
  { name: 'postalCode', labelKey: 'postal_code', isNumber: true },
] as const;

type Props = { control: ContactFormControl };

/** What an invoice shows of its buyer. The section opens when it holds a value or an error. */
export default function ContactBillingFields({ control }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const countries = useRegions().data?.countries ?? [];
  const { errors, defaultValues, submitCount } = useFormState({ control });
  const [selectedCountry, vatNumber] = useWatch({ control, name: ['country', 'vatNumber'] });
  const country = selectedCountry || workspace.country;
  const names = ['vatNumber' as const, ...TEXT_FIELDS.map(({ name }) => name)];
  const needsAttention = names.some((name) => defaultValues?.[name] || errors[name]);

  return (
    <ExpandableSection
      // Each submission remounts the section, which reopens it when one of its fields is invalid.
      key={submitCount}
      title={t('contacts.form.billing')}
      initiallyExpanded={needsAttention}
    >
      <FormSelectField
        control={control}
        name="country"
        label={t('contacts.fields.country')}
        options={getRegionOptions(countries)}
        selectedLabel={selectedCountry}
        placeholder={countries.find(({ code }) => code === workspace.country)?.name}
        optional
      />
      <FormVatNumberField
        control={control}
        name="vatNumber"
        label={t('settings.legal.vat_number')}
        country={country}
        nextField="crNumber"
        optional
      />
      {vatNumber === '' && (
        <FormSwitchField
          control={control}
          name="isBusiness"
          label={t('contacts.fields.is_business')}
          hint={t('contacts.form.is_business_hint')}
        />
      )}
      {TEXT_FIELDS.map(({ name, labelKey, isNumber }, index) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`settings.legal.${labelKey}`)}
          kind={isNumber ? 'digits' : 'text'}
          inputMode={isNumber && country === 'SA' ? 'numeric' : 'text'}
          nextField={TEXT_FIELDS[index + 1]?.name}
          optional
        />
      ))}
    </ExpandableSection>
  );
}
