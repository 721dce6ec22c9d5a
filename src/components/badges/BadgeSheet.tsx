import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../ui';
import BadgePreview from './BadgePreview';
import BadgeSizeField from './BadgeSizeField';
import { useBadgeLayouts, type BadgeHolder } from './useBadgeLayouts';
import { usePrintBadge } from './usePrintBadge';

type Props = { visible: boolean; eventId: string; guest: BadgeHolder; onClose: () => void };

export default function BadgeSheet({ visible, eventId, guest, onClose }: Props) {
  const { t } = useTranslation();
  const { sizeName, createLayout } = useBadgeLayouts(eventId);
  const { isPrinting, printBadge } = usePrintBadge(eventId);

  return (
    <Sheet
      visible={visible}
      title={t('badges.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('badges.print_action')}
          icon="printer-outline"
          busy={isPrinting}
          onPress={() => printBadge(guest).then(onClose)}
        />
      }
    >
      <BadgePreview layout={createLayout(guest)} />
      <BadgeSizeField value={sizeName} />
    </Sheet>
  );
}
