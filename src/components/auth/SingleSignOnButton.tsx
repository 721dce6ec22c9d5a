import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  resumeProviderSignIn,
  useExchangeGrant,
  useProviderSignIn,
  useSsoStartUrl,
  type ProviderOutcome,
  type SsoGrant,
} from '../../api/sso';
import { useServices } from '../../services/ServicesContext';
import { AppText, Button, Divider, Row, useToast } from '../ui';

type Props = { onCodeSent: (email: string, grant: SsoGrant) => void };

/** Renders nothing unless the server has an identity provider. */
export default function SingleSignOnButton({ onCodeSent }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const startUrl = useSsoStartUrl();
  const providerSignIn = useProviderSignIn();
  const exchangeGrant = useExchangeGrant();

  function finishSignIn(grant: SsoGrant) {
    exchangeGrant.mutate(grant, {
      onSuccess: ({ token, email }) => token === null && onCodeSent(email, grant),
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  function handleOutcome(outcome: ProviderOutcome) {
    if (outcome.kind === 'granted') {
      finishSignIn(outcome.grant);
    } else if (outcome.kind !== 'cancelled') {
      showToast(t(`auth.sso.${outcome.kind}`), 'danger');
    }
  }

  function showFailure() {
    showToast(t('auth.sso.failed'), 'danger');
  }

  const resumeSignIn = useEffectEvent(() => {
    resumeProviderSignIn(services).then(
      (outcome) => outcome && handleOutcome(outcome),
      showFailure,
    );
  });
  useEffect(() => resumeSignIn(), []);

  if (!startUrl) return null;
  const rule = (
    <View style={styles.rule}>
      <Divider />
    </View>
  );
  return (
    <>
      <Row>
        {rule}
        <AppText variant="small" color="textSecondary">
          {t('auth.sso.or')}
        </AppText>
        {rule}
      </Row>
      <Button
        variant="secondary"
        icon="key-outline"
        label={t('auth.sso.action')}
        busy={providerSignIn.isPending || exchangeGrant.isPending}
        onPress={() =>
          providerSignIn.mutate(startUrl, { onSuccess: handleOutcome, onError: showFailure })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ rule: { flex: 1 } });
