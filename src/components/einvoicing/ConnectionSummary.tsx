import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EInvoicingSetup } from '../../api/einvoicing';
import { AppText, SummaryCard } from '../ui';

type Props = { setup: EInvoicingSetup };

function getConnectionState({ certificate, onboarding }: EInvoicingSetup) {
  if (onboarding?.failure === null) return 'connecting';
  return certificate?.status ?? 'not_connected';
}

export default function ConnectionSummary({ setup }: Props) {
  const { t } = useTranslation();
  const state = getConnectionState(setup);

  return (
    <SummaryCard>
      <View aria-live="polite">
        <AppText variant="small" color="onBrandSecondary">
          {t('einvoicing.authority')}
        </AppText>
        <AppText variant="title" color="onBrand">
          {t(`einvoicing.connection.${state}.title`)}
        </AppText>
      </View>
      <AppText color="onBrandSecondary">{t(`einvoicing.connection.${state}.message`)}</AppText>
    </SummaryCard>
  );
}
