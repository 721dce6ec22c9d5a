import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, RowGroup } from '../ui';

const POINTS = [
  { key: 'columns', icon: 'table-column' },
  { key: 'sources', icon: 'swap-horizontal' },
  { key: 'review', icon: 'eye-check-outline' },
] as const;

export default function ImportGuide() {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        icon="file-table-outline"
        title={t('guest_import.guide.title')}
        message={t('guest_import.guide.message')}
      />
      <RowGroup>
        {POINTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`guest_import.guide.${key}.title`)}
            subtitle={t(`guest_import.guide.${key}.message`)}
            subtitleLines={0}
          />
        ))}
      </RowGroup>
    </>
  );
}
