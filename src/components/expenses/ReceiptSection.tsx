import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Expense } from '../../api/expenses';
import { useRecordImage } from '../../offline/uploads/hooks';
import { spacing } from '../../theme';
import MediaImage from '../media/MediaImage';
import SyncLabel from '../sync/SyncLabel';
import { AppText, Banner, Card, SectionHeader, Sheet } from '../ui';

const MAX_ZOOM_SCALE = 4;

type Props = { expense: Expense };

export default function ReceiptSection({ expense }: Props) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const receipt = useRecordImage('receipt', expense.id, expense.receiptId);
  const label = t('expenses.fields.receipt');

  return (
    <>
      <SectionHeader title={label} />
      {receipt.refusalMessage && <Banner tone="danger" message={receipt.refusalMessage} />}
      {receipt.source ? (
        <>
          <Card
            accessibilityLabel={t('expenses.detail.enlarge')}
            onPress={() => setIsEnlarged(true)}
          >
            <MediaImage
              {...receipt.source}
              label={label}
              contentFit="contain"
              style={styles.preview}
            />
          </Card>
          <SyncLabel state={receipt.isUploadPending ? 'upload_pending' : undefined} />
          <Sheet
            visible={isEnlarged}
            title={label}
            layout="list"
            onClose={() => setIsEnlarged(false)}
          >
            <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.viewer}>
              <MediaImage
                {...receipt.source}
                label={label}
                contentFit="contain"
                style={styles.enlarged}
              />
            </ScrollView>
          </Sheet>
        </>
      ) : (
        <Card>
          <AppText color="textSecondary">{t('expenses.detail.no_receipt')}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 240 },
  viewer: { flexGrow: 1, paddingHorizontal: spacing.lg },
  enlarged: { flex: 1 },
});
