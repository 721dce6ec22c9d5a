import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { fetchQuotationDocument, useQuotationAction, type Quotation } from '../../api/quotations';
import { useFormatters } from '../../hooks/useFormatters';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import DocumentLines from '../documents/DocumentLines';
import { useSharePdf } from '../documents/useSharePdf';
import { ActionMenu, Avatar, ListRow, RowGroup, Screen, ScreenHeader, useToast } from '../ui';
import QuotationFooter from './QuotationFooter';
import QuotationLinkCard from './QuotationLinkCard';
import QuotationNotice from './QuotationNotice';
import QuotationProgress from './QuotationProgress';
import QuotationStatusBadge from './QuotationStatusBadge';

type Props = { quotation: Quotation; onRefresh: () => Promise<unknown> };

export default function QuotationDetail({ quotation, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatDate } = useFormatters();
  const { id, client, clientVatNumber, event, publicUrl, status } = quotation;
  const quotationAction = useQuotationAction(id);
  const { sharePdf, isSharing } = useSharePdf(quotation.number, () => fetchQuotationDocument(id));
  const clientName = client.company ?? client.name;

  function duplicateQuotation() {
    quotationAction.mutate('duplicate', {
      onSuccess: (duplicate) => {
        showToast(t('quotations.detail.duplicated', { number: isolateLtr(duplicate.number) }));
        navigation.dispatch(StackActions.push('QuotationDetail', { quotationId: duplicate.id }));
      },
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  const menu = (
    <ActionMenu
      title={quotation.number}
      actions={[
        {
          label: t('common.actions.edit'),
          icon: 'pencil-outline',
          disabledReason:
            status === 'converted' ? t('quotations.detail.already_invoiced') : undefined,
          onPress: () => navigation.navigate('QuotationForm', { quotationId: id }),
        },
        { label: t('finance.share_pdf'), icon: 'share-variant-outline', onPress: sharePdf },
        {
          label: t('quotations.actions.duplicate'),
          icon: 'content-copy',
          onPress: duplicateQuotation,
        },
      ]}
    />
  );

  return (
    <Screen
      scroll
      onRefresh={onRefresh}
      header={
        <ScreenHeader
          title={quotation.number}
          subtitle={t('quotations.detail.subtitle')}
          actions={
            <>
              <QuotationStatusBadge status={status} />
              {menu}
            </>
          }
        />
      }
      footer={<QuotationFooter quotation={quotation} isSharing={isSharing} onShare={sharePdf} />}
    >
      <QuotationProgress status={status} />
      <QuotationNotice quotation={quotation} />
      {status === 'sent' && publicUrl && (
        <QuotationLinkCard number={quotation.number} url={publicUrl} />
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar name={clientName} />}
          title={clientName}
          subtitle={joinDetails([
            t('finance.form.client'),
            clientVatNumber && t('finance.vat_number', { number: clientVatNumber }),
          ])}
          onPress={() => navigation.navigate('ContactDetail', { contactId: client.id })}
        />
        <ListRow
          icon="calendar-star"
          title={event.name}
          subtitle={t('quotations.detail.valid_until', { date: formatDate(quotation.validUntil) })}
          onPress={() =>
            navigation.navigate('EventHome', { eventId: event.id, screen: 'EventFinance' })
          }
        />
      </RowGroup>
      <DocumentLines document={quotation} />
    </Screen>
  );
}
