import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText, QrCode, Sheet, Touchable } from '../ui';

const THUMBNAIL_SIZE = 112;
const MAX_ENLARGED_SIZE = 320;
// Leaves room for the quiet zone and the sheet's gutters.
const ENLARGED_WIDTH_FRACTION = 0.72;

type Props = { content: string };

/** A signed QR code is too dense to scan reliably as a thumbnail, so a tap enlarges it. */
export default function EInvoiceQrCode({ content }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const label = t('einvoicing.card.qr');

  return (
    <>
      <Touchable aria-label={t('einvoicing.card.enlarge_qr')} onPress={() => setIsEnlarged(true)}>
        <QrCode value={content} label={label} size={THUMBNAIL_SIZE} />
      </Touchable>
      <Sheet visible={isEnlarged} title={label} onClose={() => setIsEnlarged(false)}>
        <QrCode
          value={content}
          label={label}
          size={Math.min(width * ENLARGED_WIDTH_FRACTION, MAX_ENLARGED_SIZE)}
        />
        <AppText variant="small" color="textSecondary" align="center">
          {t('einvoicing.card.qr_hint')}
        </AppText>
      </Sheet>
    </>
  );
}
