import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useResumeOnboarding, type EInvoicingSetup } from '../../api/einvoicing';
import { Button, Footer, useToast } from '../ui';

type Props = { setup: EInvoicingSetup; onEnterOtp: () => void };

/** The one action that moves the connection forward from its current state. */
export default function EInvoicingFooter({ setup, onEnterOtp }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const resumeOnboarding = useResumeOnboarding();
  const { requirements, onboarding, certificate } = setup;

  if (onboarding?.failure === null) return null;
  if (requirements.some(({ isMet }) => !isMet)) {
    return (
      <Footer>
        <Button
          label={t('einvoicing.actions.complete_details')}
          onPress={() => navigation.navigate('LegalDetails')}
        />
      </Footer>
    );
  }
  if (onboarding?.failure === 'unavailable') {
    return (
      <Footer>
        <Button variant="secondary" label={t('einvoicing.actions.new_code')} onPress={onEnterOtp} />
        <Button
          label={t('common.actions.retry')}
          busy={resumeOnboarding.isPending}
          onPress={() =>
            resumeOnboarding.mutate(undefined, {
              onError: (error) => showToast(error.message, 'danger'),
            })
          }
        />
      </Footer>
    );
  }
  const firstAction = certificate ? 'renew' : 'connect';
  return (
    <Footer>
      <Button
        variant={certificate?.status === 'valid' && !onboarding ? 'secondary' : 'primary'}
        label={t(`einvoicing.actions.${onboarding ? 'new_code' : firstAction}`)}
        onPress={onEnterOtp}
      />
    </Footer>
  );
}
