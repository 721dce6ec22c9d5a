import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '../ui';

const EFFECTS = [
  { name: 'businesses', icon: 'domain' },
  { name: 'individuals', icon: 'account-outline' },
  { name: 'outages', icon: 'cloud-sync-outline' },
] as const;

export default function EInvoicingEffects() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('einvoicing.effects.title')} />
      <RowGroup>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`einvoicing.effects.${name}.title`)}
            subtitle={t(`einvoicing.effects.${name}.message`)}
            subtitleLines={0}
          />
        ))}
      </RowGroup>
    </>
  );
}
