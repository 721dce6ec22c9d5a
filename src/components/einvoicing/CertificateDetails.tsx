import { useTranslation } from 'react-i18next';

import type { EInvoicingSetup } from '../../api/einvoicing';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { Card, LabelValueRow, SectionHeader, StatTiles } from '../ui';

type Props = {
  certificate: NonNullable<EInvoicingSetup['certificate']>;
  documentCounts: EInvoicingSetup['documentCounts'];
};

export default function CertificateDetails({ certificate, documentCounts }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { timezone } = useWorkspace();
  const { cleared, reported, pending, rejected } = documentCounts;
  const isEnding = certificate.status === 'expiring' || certificate.status === 'expired';

  return (
    <>
      <SectionHeader title={t('einvoicing.documents.title')} />
      <StatTiles
        stats={[
          { label: t('einvoicing.documents.accepted'), value: formatNumber(cleared + reported) },
          {
            label: t('einvoicing.status.pending'),
            value: formatNumber(pending),
            valueColor: pending > 0 ? 'warning' : undefined,
          },
          {
            label: t('einvoicing.status.rejected'),
            value: formatNumber(rejected),
            valueColor: rejected > 0 ? 'danger' : undefined,
          },
        ]}
      />
      <SectionHeader title={t('einvoicing.certificate.title')} />
      <Card>
        <LabelValueRow
          label={t('einvoicing.certificate.vat_number')}
          value={certificate.vatNumber}
        />
        <LabelValueRow
          label={t('einvoicing.certificate.issued')}
          value={formatDate(certificate.issuedAt, timezone)}
        />
        <LabelValueRow
          label={t('einvoicing.certificate.expires')}
          value={formatDate(certificate.expiresAt, timezone)}
          valueColor={isEnding ? 'danger' : undefined}
        />
      </Card>
    </>
  );
}
