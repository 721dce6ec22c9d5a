import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEInvoicingSetup } from '../../api/einvoicing';
import QueryScreen from '../../components/app/QueryScreen';
import CertificateDetails from '../../components/einvoicing/CertificateDetails';
import ConnectionSummary from '../../components/einvoicing/ConnectionSummary';
import EInvoicingEffects from '../../components/einvoicing/EInvoicingEffects';
import EInvoicingFooter from '../../components/einvoicing/EInvoicingFooter';
import OnboardingProgress from '../../components/einvoicing/OnboardingProgress';
import OtpSheet from '../../components/einvoicing/OtpSheet';
import RequirementChecklist from '../../components/einvoicing/RequirementChecklist';
import { Banner, Screen, ScreenHeader } from '../../components/ui';

export default function EInvoicingScreen() {
  const { t } = useTranslation();
  const setupQuery = useEInvoicingSetup();
  const [isOtpSheetVisible, setIsOtpSheetVisible] = useState(false);
  const header = <ScreenHeader title={t('einvoicing.title')} />;

  return (
    <QueryScreen query={setupQuery} header={header} errorTitle={t('einvoicing.error')}>
      {(setup) => {
        const { environment, requirements, certificate, onboarding, documentCounts } = setup;
        const isIncomplete = requirements.some(({ isMet }) => !isMet);
        return (
          <Screen
            header={header}
            footer={
              <EInvoicingFooter setup={setup} onEnterOtp={() => setIsOtpSheetVisible(true)} />
            }
            scroll
            onRefresh={setupQuery.refetch}
          >
            <ConnectionSummary setup={setup} />
            {environment !== 'production' && (
              <Banner tone="info" message={t(`einvoicing.environments.${environment}`)} />
            )}
            {onboarding && <OnboardingProgress onboarding={onboarding} />}
            {(isIncomplete || !certificate) && <RequirementChecklist requirements={requirements} />}
            {certificate && (
              <CertificateDetails certificate={certificate} documentCounts={documentCounts} />
            )}
            {!certificate && !onboarding && <EInvoicingEffects />}
            <OtpSheet
              visible={isOtpSheetVisible}
              isRenewal={certificate !== null && certificate.status !== 'vat_number_changed'}
              onClose={() => setIsOtpSheetVisible(false)}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
