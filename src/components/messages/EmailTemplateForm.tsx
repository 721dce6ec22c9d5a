import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  useDeleteEmailTemplate,
  useSaveEmailTemplate,
  type MessageTemplate,
} from '../../api/messages';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isolateText } from '../../utils/bidi';
import { FormScreen, FormSegmentedField, FormTextField, requiredText } from '../form';
import { Chip, Field, IconButton, Row, useConfirm, useToast } from '../ui';
import MessageBubble from './MessageBubble';
import { VARIABLES } from './templateText';
import { useVariableInsertion } from './useVariableInsertion';

const LANGUAGES = ['ar', 'en'] as const;

const templateSchema = z.object({
  name: requiredText(80),
  language: z.enum(LANGUAGES),
  subject: requiredText(200),
  body: requiredText(5000),
});

type Props = { template?: MessageTemplate };

export default function EmailTemplateForm({ template }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const appLanguage = useFormatters().language;
  const saveEmailTemplate = useSaveEmailTemplate(template?.id);
  const deleteEmailTemplate = useDeleteEmailTemplate();
  const form = useForm({
    resolver: zodResolver(templateSchema),
    defaultValues: {
      name: template?.name ?? '',
      language: template?.language ?? appLanguage,
      subject: template?.subject ?? '',
      body: template?.body ?? '',
    },
  });
  const { control } = form;
  const [language, subject, body] = useWatch({ control, name: ['language', 'subject', 'body'] });
  const { trackFocus, trackSelection, insertAtCursor } = useVariableInsertion(
    (fieldName) => form.getValues(fieldName),
    (fieldName, text) =>
      form.setValue(fieldName, text, { shouldDirty: true, shouldValidate: true }),
  );
  const textStyle =
    language === 'ar'
      ? ({ textAlign: 'right', writingDirection: 'rtl' } as const)
      : ({ textAlign: 'left', writingDirection: 'ltr' } as const);

  async function saveTemplate(values: z.output<typeof templateSchema>) {
    await saveEmailTemplate.mutateAsync(values);
    showToast(t('messages.editor.saved'));
    navigation.goBack();
  }

  async function confirmDelete({ id, name }: MessageTemplate) {
    const isConfirmed = await confirm({
      title: t('messages.editor.delete_title', { name: isolateText(name) }),
      message: t('messages.editor.delete_message'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteEmailTemplate.mutate(id, {
      onSuccess: () => {
        form.reset();
        showToast(t('messages.editor.deleted'));
        navigation.goBack();
      },
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(template ? 'messages.editor.edit_title' : 'messages.editor.new_title')}
      headerActions={
        template && (
          <IconButton
            icon="trash-can-outline"
            label={t('messages.editor.delete')}
            busy={deleteEmailTemplate.isPending}
            onPress={() => confirmDelete(template)}
          />
        )
      }
      submitLabel={t('common.actions.save')}
      disabledReason={isOnline ? undefined : t('messages.needs_connection')}
      onSubmit={saveTemplate}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('messages.editor.name')}
        hint={t('messages.editor.name_hint')}
        nextField="subject"
      />
      <FormSegmentedField
        control={control}
        name="language"
        label={t('messages.editor.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`messages.language.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="subject"
        label={t('messages.editor.subject')}
        nextField="body"
        style={textStyle}
        onFocus={() => trackFocus('subject')}
        onSelectionChange={(event) => trackSelection('subject', event)}
      />
      <FormTextField
        control={control}
        name="body"
        kind="multiline"
        label={t('messages.editor.body')}
        style={[textStyle, { minHeight: 168 }]}
        onFocus={() => trackFocus('body')}
        onSelectionChange={(event) => trackSelection('body', event)}
      />
      <Field label={t('messages.editor.variables')} hint={t('messages.editor.variables_hint')}>
        <Row wrap>
          {VARIABLES.map((variable) => (
            <Chip
              key={variable}
              label={t(`messages.variable.${variable}`)}
              onPress={() => insertAtCursor(variable)}
            />
          ))}
        </Row>
      </Field>
      {subject || body ? (
        <Field label={t('messages.preview.title')}>
          <MessageBubble content={{ language, subject, body, whatsapp: null }} />
        </Field>
      ) : null}
    </FormScreen>
  );
}
