import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMapTemplateParameters, type MessageTemplate } from '../../api/messages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { FormScreen, FormSelectField, FormTextField, requiredText } from '../form';
import { Banner, Field, useToast } from '../ui';
import MessageBubble from './MessageBubble';
import { formatPlaceholder, renamePlaceholders, VARIABLES } from './templateText';

const mappingSchema = z.object({
  name: requiredText(80),
  parameters: z.array(
    z.object({ key: z.string(), variable: requiredText().pipe(z.enum(VARIABLES)) }),
  ),
});

type Props = { template: MessageTemplate; whatsapp: NonNullable<MessageTemplate['whatsapp']> };

export default function WhatsAppTemplateForm({ template, whatsapp }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const mapTemplateParameters = useMapTemplateParameters(template.id);
  const form = useForm({
    resolver: zodResolver(mappingSchema),
    defaultValues: {
      name: template.name,
      parameters: whatsapp.parameters.map(({ key, variable }) => ({
        key,
        variable: variable ?? '',
      })),
    },
  });
  const assignments = useWatch({ control: form.control, name: 'parameters' });

  function applyAssignments(component: 'header' | 'body') {
    return renamePlaceholders(
      whatsapp[component] ?? '',
      (name) => assignments.find(({ key }) => key === `${component}.${name}`)?.variable || name,
    );
  }

  async function saveMapping(values: z.output<typeof mappingSchema>) {
    await mapTemplateParameters.mutateAsync(values);
    showToast(t('messages.editor.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('messages.mapping.title')}
      subtitle={joinDetails([
        template.providerTemplateName,
        t(`messages.language.${template.language}`),
      ])}
      submitLabel={t('common.actions.save')}
      disabledReason={isOnline ? undefined : t('messages.needs_connection')}
      onSubmit={saveMapping}
    >
      <Banner
        tone={template.status === 'ready' ? 'success' : 'warning'}
        message={t(`messages.mapping.status.${template.status}`)}
      />
      <Field label={t('messages.preview.title')} hint={t('messages.mapping.wording_hint')}>
        <MessageBubble
          content={{
            ...template,
            subject: applyAssignments('header'),
            body: applyAssignments('body'),
          }}
        />
      </Field>
      {whatsapp.parameters.map(({ key, component, name }, index) => (
        <FormSelectField
          key={key}
          control={form.control}
          name={`parameters.${index}.variable`}
          label={t(`messages.mapping.parameter.${component}`, {
            placeholder: isolateLtr(formatPlaceholder(name)),
          })}
          options={VARIABLES.map((value) => ({ value, label: t(`messages.variable.${value}`) }))}
        />
      ))}
      <FormTextField
        control={form.control}
        name="name"
        label={t('messages.editor.name')}
        hint={t('messages.editor.name_hint')}
      />
    </FormScreen>
  );
}
