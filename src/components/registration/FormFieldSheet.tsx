import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  useCreateFormField,
  useRemoveFormField,
  useUpdateFormField,
  type FormField,
} from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { isolateText } from '../../utils/bidi';
import { getLocalizedText } from '../../utils/localizedText';
import { applySubmitError, FormSheet, FormSwitchField, FormTextField } from '../form';
import { Button, Chip, Field, Row, useConfirm, useToast } from '../ui';
import { FORM_FIELD_KINDS, formFieldSchema } from './formFieldSchema';

const KIND_ICONS = {
  text: 'text-short',
  email: 'email-outline',
  phone: 'phone-outline',
  select: 'format-list-bulleted',
  checkbox: 'checkbox-marked-outline',
} as const;

type Props = { eventId: string; field?: FormField; onClose: () => void };

export default function FormFieldSheet({ eventId, field, onClose }: Props) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const createFormField = useCreateFormField(eventId);
  const updateFormField = useUpdateFormField();
  const removeFormField = useRemoveFormField();
  const form = useForm({
    resolver: zodResolver(formFieldSchema),
    defaultValues: {
      kind: field?.kind ?? 'text',
      label: { en: field?.label.en ?? '', ar: field?.label.ar ?? '' },
      options: field?.options.join('\n') ?? '',
      required: field?.required ?? false,
    },
  });
  const { control } = form;
  const selectedKind = useWatch({ control, name: 'kind' });

  async function handleSubmit({ kind, ...values }: z.output<typeof formFieldSchema>) {
    await (field
      ? updateFormField.mutateAsync({ id: field.id, ...values })
      : createFormField.mutateAsync({ kind, ...values }));
    showToast(t('registration.form.saved'));
    onClose();
  }

  async function handleRemove({ id, label }: FormField) {
    const isConfirmed = await confirm({
      title: t('registration.form.remove_title', {
        label: isolateText(getLocalizedText(label, language)),
      }),
      message: t('registration.form.remove_message'),
      confirmLabel: t('registration.form.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    removeFormField.mutate(id, {
      onError: (error) => applySubmitError(form, error),
      onSuccess: () => {
        showToast(t('registration.form.removed'));
        onClose();
      },
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(field ? 'registration.form.edit' : 'registration.form.add')}
      subtitle={field && t(`registration.form.kinds.${field.kind}`)}
      submitLabel={t('common.actions.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
      secondaryAction={
        field && (
          <Button
            variant="danger"
            label={t('registration.form.remove')}
            busy={removeFormField.isPending}
            onPress={() => handleRemove(field)}
          />
        )
      }
    >
      {!field && (
        <Controller
          control={control}
          name="kind"
          render={({ field: { onChange } }) => (
            <Field label={t('registration.form.kind')}>
              <Row wrap role="radiogroup" aria-label={t('registration.form.kind')}>
                {FORM_FIELD_KINDS.map((kind) => (
                  <Chip
                    key={kind}
                    role="radio"
                    icon={KIND_ICONS[kind]}
                    label={t(`registration.form.kinds.${kind}`)}
                    selected={kind === selectedKind}
                    onPress={() => onChange(kind)}
                  />
                ))}
              </Row>
            </Field>
          )}
        />
      )}
      <FormTextField
        control={control}
        name="label.en"
        label={t('registration.form.label_en')}
        nextField="label.ar"
      />
      <FormTextField
        control={control}
        name="label.ar"
        label={t('registration.form.label_ar')}
        hint={t('registration.form.label_hint')}
      />
      {selectedKind === 'select' && (
        <FormTextField
          control={control}
          name="options"
          kind="multiline"
          label={t('registration.form.options')}
          hint={t('registration.form.options_hint')}
        />
      )}
      <FormSwitchField
        control={control}
        name="required"
        label={t('registration.form.required')}
        hint={t(
          `registration.form.required_hint.${selectedKind === 'checkbox' ? 'checkbox' : 'answer'}`,
        )}
      />
    </FormSheet>
  );
}
