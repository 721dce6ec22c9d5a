import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Onboarding } from '../../api/einvoicing';
import { useTheme } from '../../theme';
import { AppText, Banner, Card, Icon, ProgressBar, Row, SectionHeader } from '../ui';
import ZatcaMessages from './ZatcaMessages';

// The server has created the key and the request by the time an onboarding exists.
const STEPS = [
  'private_key',
  'compliance_certificate',
  'compliance_checks',
  'production_certificate',
] as const;

const STATE_ICONS = {
  done: { name: 'check-circle', color: 'success' },
  failed: { name: 'alert-circle', color: 'danger' },
  waiting: { name: 'circle-outline', color: 'inputBorder' },
} as const;

type Props = { onboarding: Onboarding };

export default function OnboardingProgress({ onboarding }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { step: currentStep, failure, passedCheckCount, checkCount } = onboarding;
  const currentIndex = STEPS.indexOf(currentStep);
  const checkProgress = t('einvoicing.progress.check_count', {
    passed: passedCheckCount,
    total: checkCount,
  });

  function getStepState(index: number) {
    if (index !== currentIndex) return index < currentIndex ? 'done' : 'waiting';
    return failure ? 'failed' : 'running';
  }

  return (
    <>
      <SectionHeader title={t('einvoicing.progress.title')} />
      <Card>
        {STEPS.map((step, index) => {
          const state = getStepState(index);
          const name = t(`einvoicing.progress.steps.${step}`);
          return (
            <Row
              key={step}
              accessible
              aria-label={t(`einvoicing.progress.states.${state}`, { name })}
            >
              <View style={styles.icon}>
                {state === 'running' ? (
                  <ActivityIndicator color={colors.primaryText} />
                ) : (
                  <Icon {...STATE_ICONS[state]} />
                )}
              </View>
              <AppText
                variant={index === currentIndex ? 'bodyStrong' : 'body'}
                color={state === 'waiting' ? 'textSecondary' : 'text'}
                style={styles.name}
              >
                {name}
              </AppText>
              {step === 'compliance_checks' && state !== 'waiting' && (
                <AppText variant="small" color="textSecondary">
                  {checkProgress}
                </AppText>
              )}
            </Row>
          );
        })}
        {!failure && (
          <ProgressBar
            value={currentIndex + passedCheckCount}
            max={STEPS.length + checkCount}
            label={t('einvoicing.progress.title')}
          />
        )}
        {failure && (
          <Banner
            tone={failure === 'unavailable' ? 'warning' : 'danger'}
            title={t(`einvoicing.failures.${failure}.title`)}
            message={t(`einvoicing.failures.${failure}.message`)}
          />
        )}
        {failure === 'refused' && (
          <ZatcaMessages
            tone="warning"
            title={t('einvoicing.card.errors')}
            messages={onboarding.errors}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: 24, alignItems: 'center' },
  name: { flex: 1 },
});
