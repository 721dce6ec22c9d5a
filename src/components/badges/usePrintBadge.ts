import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageSize } from '../../services/Printer';
import { useServices } from '../../services/ServicesContext';
import { fontAssets, fontFamilies } from '../../theme/typography';
import { renderBadgesHtml } from '../../utils/badges/badgeHtml';
import { useToast } from '../ui';
import { useRecordPrintedBadges } from './printedBadges';
import { useBadgeLayouts, type BadgeHolder } from './useBadgeLayouts';

/** Prints badges, offline too. The functions report a failure in a toast and never reject. */
export function usePrintBadge(eventId: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { crashReporter, fileStorage, printer } = useServices();
  const { size, createLayout } = useBadgeLayouts(eventId);
  const recordPrintedBadges = useRecordPrintedBadges(eventId);
  const [isPrinting, setIsPrinting] = useState(false);

  async function printBadges(guests: readonly BadgeHolder[], page: PageSize): Promise<void> {
    setIsPrinting(true);
    try {
      const fonts = {
        regular: await fileStorage.readAssetAsBase64(fontAssets[fontFamilies.regular]),
        semibold: await fileStorage.readAssetAsBase64(fontAssets[fontFamilies.semibold]),
      };
      const html = renderBadgesHtml(guests.map(createLayout), size, page, fonts);
      if (!(await printer.printHtml(html, page))) return;
      // Not awaited: on a slow network the next guest at the door must not wait for the server.
      recordPrintedBadges(guests.map(({ id }) => id)).catch(crashReporter.recordError);
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('badges.print_failed'), 'danger');
    } finally {
      setIsPrinting(false);
    }
  }

  return {
    isPrinting,
    printBadges,
    printBadge: (guest: BadgeHolder) => printBadges([guest], size),
  };
}
