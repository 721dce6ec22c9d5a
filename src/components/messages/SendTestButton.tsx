import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSendTestMessage, type MessageTemplate } from '../../api/messages';
import { isolateLtr } from '../../utils/bidi';
import { FormSheet, FormTextField, requiredText } from '../form';
import { Button, useToast } from '../ui';

const testSchema = z.object({ phone: requiredText(40) });

type Props = { eventId: string; template: MessageTemplate; disabled: boolean };

/** An email goes to the member's own address; WhatsApp asks for a number. */
export default function SendTestButton({ eventId, template, disabled }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendTestMessage = useSendTestMessage(eventId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(testSchema), defaultValues: { phone: '' } });

  async function sendTest(values?: z.output<typeof testSchema>) {
    const { recipient } = await sendTestMessage.mutateAsync({ templateId: template.id, ...values });
    // The number stays in the form for the next test.
    form.reset(form.getValues());
    setIsSheetOpen(false);
    showToast(t('messages.test.sent', { recipient: isolateLtr(recipient) }));
  }

  function handlePress() {
    if (template.channel === 'whatsapp') {
      setIsSheetOpen(true);
    } else {
      sendTest().catch((error: Error) => showToast(error.message, 'danger'));
    }
  }

  return (
    <>
      <Button
        label={t('messages.test.title')}
        variant="secondary"
        busy={sendTestMessage.isPending && !isSheetOpen}
        disabled={disabled}
        onPress={handlePress}
      />
      <FormSheet
        form={form}
        visible={isSheetOpen}
        title={t('messages.test.title')}
        submitLabel={t('messages.test.submit')}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={sendTest}
      >
        <FormTextField
          control={form.control}
          name="phone"
          kind="phone"
          label={t('messages.test.phone')}
          hint={t('messages.test.hint')}
        />
      </FormSheet>
    </>
  );
}
