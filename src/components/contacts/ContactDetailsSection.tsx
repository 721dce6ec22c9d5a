import { useTranslation } from 'react-i18next';

import type { Contact } from '../../api/contacts';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { formatPhone } from '../../utils/phones';
import { ExpandableSection, LabelValueRow } from '../ui';

type Props = { contact: Contact };

export default function ContactDetailsSection({ contact }: Props) {
  const { t } = useTranslation();
  const { phone, email, vatNumber, crNumber } = contact;
  const streetLine = [contact.buildingNumber, contact.street].filter(Boolean).join(' ');
  const rows = [
    { label: t('contacts.fields.phone'), value: phone && formatPhone(phone) },
    { label: t('contacts.fields.email'), value: email && isolateLtr(email) },
    { label: t('contacts.fields.tags'), value: joinDetails(contact.tags) },
    { label: t('settings.legal.vat_number'), value: vatNumber && isolateLtr(vatNumber) },
    { label: t('settings.legal.cr_number'), value: crNumber && isolateLtr(crNumber) },
    {
      label: t('settings.legal.address'),
      value: joinDetails([streetLine, contact.district, contact.city, contact.postalCode]),
    },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));

  if (rows.length === 0) return null;
  return (
    <ExpandableSection
      title={t('contacts.detail.details')}
      summary={phone ? formatPhone(phone) : undefined}
    >
      {rows.map((row) => (
        <LabelValueRow key={row.label} {...row} />
      ))}
    </ExpandableSection>
  );
}
