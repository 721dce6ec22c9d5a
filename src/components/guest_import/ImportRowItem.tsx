import { useTranslation } from 'react-i18next';

import type { ImportRow } from '../../api/guestImport';
import { isolateText } from '../../utils/bidi';
import { Avatar, ListRow } from '../ui';

const OUTCOME_STYLES = {
  invalid: { icon: 'alert-circle-outline', tone: 'danger' },
  duplicate: { icon: 'content-copy', tone: 'warning' },
  excluded: { icon: 'minus-circle-outline', tone: 'neutral' },
} as const;

type Props = {
  row: ImportRow;
  /** Shown for an accepted row; the others show their problem. */
  summary: string;
};

export default function ImportRowItem({ row, summary }: Props) {
  const { t } = useTranslation();
  const title = row.name || t('guest_import.preview.no_name');
  const detail = t('guest_import.preview.row', { number: row.line });

  if (row.outcome === 'accepted') {
    return (
      <ListRow title={title} subtitle={summary} detail={detail} leading={<Avatar name={title} />} />
    );
  }
  const cell = [row.column, row.value].flatMap((text) => (text ? [isolateText(text)] : []));
  return (
    <ListRow
      {...OUTCOME_STYLES[row.outcome]}
      title={title}
      subtitle={[cell.join(': '), row.problem].filter(Boolean).join('\n')}
      subtitleLines={0}
      detail={detail}
    />
  );
}
