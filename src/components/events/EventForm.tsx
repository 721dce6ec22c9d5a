import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegions } from '../../api/accounts';
import { useVenues } from '../../api/events';
import { getRegionOptions } from '../auth/regionOptions';
import ContactSelectField from '../contacts/ContactSelectField';
import {
  FormDateTimeField,
  FormNumberField,
  FormScreen,
  FormSelectField,
  FormSuggestionField,
  FormSwitchField,
  FormTextField,
} from '../form';
import { hasSeveralCheckInDays } from './eventDays';
import {
  eventFormSchema,
  getEndForStart,
  moveToTimeZone,
  type EventFormOutput,
  type EventFormValues,
} from './eventFormValues';
import { EVENT_TYPES } from './eventOptions';

type Props = {
  title: string;
  submitLabel: string;
  defaultValues: EventFormValues;
  onSubmit: (values: EventFormOutput) => Promise<void>;
};

export default function EventForm({ title, submitLabel, defaultValues, onSubmit }: Props) {
  const { t } = useTranslation();
  const venues = useVenues().data?.items ?? [];
  const timezones = useRegions().data?.timezones ?? [];
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  const { control } = form;
  // In the two handlers below, these still hold the values from before the change.
  const [startAt, endAt, timezone] = useWatch({ control, name: ['startAt', 'endAt', 'timezone'] });

  function setTime(name: 'startAt' | 'endAt', instant: string) {
    form.setValue(name, instant, { shouldDirty: true, shouldValidate: instant !== '' });
  }

  function moveEndWithStart(nextStartAt: string) {
    setTime('endAt', getEndForStart(nextStartAt, { startAt, endAt }));
  }

  function keepLocalTimes(nextTimezone: string) {
    setTime('startAt', moveToTimeZone(startAt, timezone, nextTimezone));
    setTime('endAt', moveToTimeZone(endAt, timezone, nextTimezone));
  }

  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel} onSubmit={onSubmit}>
      <FormTextField control={control} name="name" label={t('events.form.name')} />
      <FormSelectField
        control={control}
        name="type"
        label={t('events.form.type')}
        options={EVENT_TYPES.map((type) => ({ value: type, label: t(`events.type.${type}`) }))}
      />
      <FormSuggestionField
        control={control}
        name="venue"
        label={t('events.form.venue')}
        suggestions={venues}
      />
      <FormDateTimeField
        control={control}
        name="startAt"
        label={t('events.form.start')}
        timeZone={timezone}
        onSelect={moveEndWithStart}
      />
      <FormDateTimeField
        control={control}
        name="endAt"
        label={t('events.form.end')}
        timeZone={timezone}
        minimumDate={startAt}
        defaultTime="17:00"
      />
      <FormSelectField
        control={control}
        name="timezone"
        label={t('events.form.timezone')}
        hint={t('events.form.timezone_hint')}
        options={getRegionOptions(timezones)}
        onSelect={keepLocalTimes}
      />
      <FormNumberField
        control={control}
        name="capacity"
        label={t('events.form.capacity')}
        hint={t('events.form.capacity_hint')}
      />
      <ContactSelectField
        optional
        control={control}
        name="clientId"
        kind="client"
        label={t('events.form.client')}
      />
      <FormSwitchField
        control={control}
        name="isInvitationOnly"
        label={t('events.form.invitation_only')}
        hint={t('events.form.invitation_only_hint')}
      />
      {hasSeveralCheckInDays({ startAt, endAt, timezone }) && (
        <FormSwitchField
          control={control}
          name="isDailyCheckIn"
          label={t('events.form.daily_check_in')}
          hint={t('events.form.daily_check_in_hint')}
        />
      )}
    </FormScreen>
  );
}
