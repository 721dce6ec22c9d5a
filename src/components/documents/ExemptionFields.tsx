import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVatExemptions, type LineInput } from '../../api/documents';
import { joinDetails } from '../../utils/bidi';
import { FormSelectField, FormTextField } from '../form';
import { OUT_OF_SCOPE_CODE, type LineFormValues } from './lineForm';

type Props = { control: Control<LineFormValues, unknown, LineInput> };

/** Each reason belongs to one VAT category, so one choice sets both. */
export default function ExemptionFields({ control }: Props) {
  const { t } = useTranslation();
  const exemptions = useVatExemptions();
  const exemptionCode = useWatch({ control, name: 'exemptionCode' });
  const options = (exemptions.data?.items ?? []).map(({ code, category, name }) => ({
    value: code,
    label:
      code === OUT_OF_SCOPE_CODE
        ? name
        : joinDetails([t(`finance.vat_category.${category}`), name]),
  }));

  return (
    <>
      <FormSelectField
        control={control}
        name="exemptionCode"
        label={t('finance.lines.exemption')}
        hint={
          exemptions.isLoadingError ? exemptions.error.message : t('finance.lines.exemption_hint')
        }
        options={options}
      />
      {exemptionCode === OUT_OF_SCOPE_CODE && (
        <FormTextField
          control={control}
          name="exemptionReason"
          label={t('finance.lines.out_of_scope_reason')}
          maxLength={200}
        />
      )}
    </>
  );
}
