import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { savePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { FormSheet, FormTextField, requiredText } from '../form';
import { useToast } from '../ui';

const deviceSchema = z.object({ deviceName: requiredText(30) });

type Props = { onClose: () => void };

export default function DeviceNameSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const deviceName = usePreferencesStore((state) => state.deviceName);
  const form = useForm({
    resolver: zodResolver(deviceSchema),
    defaultValues: { deviceName: deviceName ?? '' },
  });

  async function saveDeviceName(values: z.output<typeof deviceSchema>) {
    await savePreferences(values);
    showToast(t('checkin.device.saved'));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('checkin.device.title')}
      submitLabel={t('common.actions.save')}
      onClose={onClose}
      onSubmit={saveDeviceName}
    >
      <FormTextField
        control={form.control}
        name="deviceName"
        label={t('checkin.device.label')}
        hint={t('checkin.device.hint')}
      />
    </FormSheet>
  );
}
