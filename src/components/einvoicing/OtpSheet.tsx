import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useStartOnboarding } from '../../api/einvoicing';
import { FormSheet, FormTextField, requiredText } from '../form';
import OtpInstructions from './OtpInstructions';

type Props = { visible: boolean; isRenewal: boolean; onClose: () => void };

export default function OtpSheet({ visible, isRenewal, onClose }: Props) {
  const { t } = useTranslation();
  const startOnboarding = useStartOnboarding();
  const schema = z.object({ otp: requiredText().regex(/^\d{6}$/, t('einvoicing.otp.invalid')) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { otp: '' } });

  return (
    <FormSheet
      visible={visible}
      form={form}
      title={isRenewal ? t('einvoicing.actions.renew') : t('einvoicing.actions.connect')}
      submitLabel={t('common.actions.continue')}
      onClose={onClose}
      onSubmit={({ otp }) => startOnboarding.mutateAsync(otp).then(onClose)}
    >
      <OtpInstructions isRenewal={isRenewal} />
      <FormTextField
        control={form.control}
        name="otp"
        label={t('einvoicing.otp.label')}
        kind="digits"
        autoComplete="off"
      />
    </FormSheet>
  );
}
