import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useDuplicateEvent, type Event } from '../../api/events';
import { toIsoDate } from '../../utils/dates';
import { FormDateField, FormSheet, FormTextField } from '../form';
import { AppText, useToast } from '../ui';
import { duplicateEventSchema } from './eventFormValues';

type Props = { event: Event; onClose: () => void };

export default function DuplicateEventSheet({ event, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const duplicateEvent = useDuplicateEvent(event.id);
  const form = useForm({
    resolver: zodResolver(duplicateEventSchema),
    defaultValues: { name: event.name, startDate: '' },
  });

  async function saveDuplicate(values: z.output<typeof duplicateEventSchema>) {
    const duplicate = await duplicateEvent.mutateAsync(values);
    showToast(t('events.duplicate.created'));
    onClose();
    navigation.dispatch(StackActions.replace('EventHome', { eventId: duplicate.id }));
  }

  return (
    <FormSheet
      form={form}
      title={t('events.duplicate.title')}
      submitLabel={t('events.duplicate.submit')}
      onSubmit={saveDuplicate}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('events.duplicate.message')}</AppText>
      <FormTextField control={form.control} name="name" label={t('events.form.name')} />
      <FormDateField
        control={form.control}
        name="startDate"
        label={t('events.duplicate.start_date')}
        hint={t('events.duplicate.start_date_hint')}
        minimumDate={toIsoDate(new Date(), event.timezone)}
      />
    </FormSheet>
  );
}
