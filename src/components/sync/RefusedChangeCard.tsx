import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMutationQueue } from '../../offline/mutations/hooks';
import type { QueueEntry, Resource } from '../../offline/mutations/types';
import { isolateText } from '../../utils/bidi';
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  Card,
  IconTile,
  Row,
  useConfirm,
  useToast,
  type IconName,
} from '../ui';

const RESOURCE_ICONS: Record<Resource, IconName> = {
  contact: 'account-outline',
  note: 'note-text-outline',
  task: 'checkbox-marked-circle-outline',
  expense: 'wallet-outline',
  badge: 'badge-account-horizontal-outline',
  receipt: 'receipt-text-outline',
  logo: 'image-outline',
  cover: 'image-outline',
};

type Props = { entry: QueueEntry; dependentCount: number };

export default function RefusedChangeCard({ entry, dependentCount }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const queue = useMutationQueue();
  const isOnline = useIsOnline();
  const { resource, action, title, refusal, editRoute } = entry;
  const showFailure = () => showToast(t('sync.save_failed'), 'danger');

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('sync.refused.discard_title'),
      message:
        dependentCount > 0
          ? t('sync.refused.discard_dependents', { count: dependentCount })
          : t('sync.refused.discard_message'),
      confirmLabel: t('common.form.discard'),
      destructive: true,
    });
    if (isConfirmed) await queue.discard(entry).catch(showFailure);
  }

  function openForm({ name, params }: NonNullable<typeof editRoute>) {
    navigation.dispatch(StackActions.push(name, { ...params, mutationId: entry.id }));
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={RESOURCE_ICONS[resource]} tone={refusal ? 'danger' : 'neutral'} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" selectable>
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t(`sync.resource.${resource}`)} · {t(`sync.action.${action}`)}
          </AppText>
        </View>
      </Row>
      {refusal ? (
        <Banner
          tone="danger"
          message={refusal.code === 'not_found' ? t('sync.refused.not_found') : refusal.message}
        />
      ) : (
        <Banner icon="timer-sand" message={t('sync.refused.blocked')} />
      )}
      <ButtonRow>
        <Button
          label={t('common.form.discard')}
          accessibilityLabel={t('sync.refused.discard_item', { title: isolateText(title) })}
          variant="secondary"
          compact
          onPress={confirmDiscard}
        />
        {refusal && editRoute && (
          <Button
            label={t('common.actions.edit')}
            accessibilityLabel={t('sync.refused.edit_item', { title: isolateText(title) })}
            compact
            onPress={() => openForm(editRoute)}
          />
        )}
        {refusal && !editRoute && isOnline && (
          <Button
            label={t('common.actions.retry')}
            compact
            onPress={() => queue.retry(entry).catch(showFailure)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
