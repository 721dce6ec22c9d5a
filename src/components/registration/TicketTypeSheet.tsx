import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Event } from '../../api/events';
import { useDeleteTicketType, useSaveTicketType, type TicketType } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { isolateText } from '../../utils/bidi';
import { parseDecimal } from '../../utils/digits';
import { calculateTotals } from '../../utils/lineTotals';
import {
  allowBlank,
  applySubmitError,
  FormDateTimeField,
  FormMoneyField,
  FormNumberField,
  FormSheet,
  FormSwitchField,
  FormTextField,
  optionalText,
  requiredAmount,
  requiredInteger,
  requiredText,
} from '../form';
import { Button, useConfirm, useToast } from '../ui';

const MAX_QUANTITY = 100_000;

function buildSchema(currency: string) {
  return z.object({
    name: requiredText(80),
    price: allowBlank(requiredAmount(currency, { allowZero: true })),
    quantity: requiredInteger({ max: MAX_QUANTITY }),
    salesStart: optionalText(),
    salesEnd: optionalText(),
    isPublic: z.boolean(),
  });
}

type Props = { event: Event; ticketType?: TicketType; onClose: () => void };

export default function TicketTypeSheet({ event, ticketType, onClose }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters();
  const { currency, defaultVatRate } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveTicketType = useSaveTicketType(event.id, ticketType?.id);
  const deleteTicketType = useDeleteTicketType();
  const schema = buildSchema(currency);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: ticketType?.name ?? '',
      price: ticketType?.isPaid && ticketType.price ? formatAmount(ticketType.price, currency) : '',
      quantity: ticketType ? String(ticketType.quantity) : '',
      salesStart: ticketType?.salesStart ?? '',
      salesEnd: ticketType?.salesEnd ?? '',
      isPublic: ticketType?.isPublic ?? true,
    },
  });
  const { control } = form;
  const unitPrice = parseDecimal(useWatch({ control, name: 'price' }));
  const isPriceLocked = !!ticketType?.sold;

  function getPriceHint(): string {
    if (isPriceLocked) return t('registration.tickets.form.price_locked');
    if (!unitPrice || Number(unitPrice) <= 0) return t('registration.tickets.form.price_hint');
    const { total } = calculateTotals([{ qty: '1', unitPrice, vatRate: defaultVatRate }], currency);
    return t('registration.tickets.form.guests_pay', { amount: formatMoney(total, currency) });
  }

  async function handleSubmit(values: z.output<typeof schema>) {
    await saveTicketType.mutateAsync({ ...values, price: values.price ?? '0' });
    showToast(t('registration.tickets.saved'));
    onClose();
  }

  async function handleDelete({ id, name }: TicketType) {
    const isConfirmed = await confirm({
      title: t('registration.tickets.delete_title', { name: isolateText(name) }),
      message: t('registration.tickets.delete_message'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteTicketType.mutate(id, {
      onError: (error) => applySubmitError(form, error),
      onSuccess: () => {
        showToast(t('registration.tickets.deleted'));
        onClose();
      },
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(ticketType ? 'registration.tickets.edit' : 'registration.tickets.add')}
      submitLabel={t('common.actions.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
      secondaryAction={
        ticketType?.sold === 0 && (
          <Button
            variant="danger"
            label={t('common.actions.delete')}
            busy={deleteTicketType.isPending}
            onPress={() => handleDelete(ticketType)}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('registration.tickets.form.name')}
        placeholder={t('registration.tickets.form.name_placeholder')}
        nextField="price"
      />
      <FormMoneyField
        control={control}
        name="price"
        currency={currency}
        label={t(`registration.tickets.form.${Number(defaultVatRate) ? 'net_price' : 'price'}`)}
        placeholder={t('registration.tickets.free')}
        hint={getPriceHint()}
        editable={!isPriceLocked}
        nextField="quantity"
      />
      <FormNumberField
        control={control}
        name="quantity"
        label={t('registration.tickets.form.quantity')}
        hint={t('registration.tickets.form.quantity_hint', { capacity: event.capacity })}
      />
      <FormSwitchField
        control={control}
        name="isPublic"
        label={t('registration.tickets.form.public')}
        hint={t('registration.tickets.form.public_hint')}
      />
      <FormDateTimeField
        control={control}
        name="salesStart"
        timeZone={event.timezone}
        label={t('registration.tickets.form.sales_start')}
        hint={t('registration.tickets.form.sales_start_hint')}
        optional
      />
      <FormDateTimeField
        control={control}
        name="salesEnd"
        timeZone={event.timezone}
        defaultTime="23:59"
        label={t('registration.tickets.form.sales_end')}
        hint={t('registration.tickets.form.sales_end_hint')}
        optional
      />
    </FormSheet>
  );
}
