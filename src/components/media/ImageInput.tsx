import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { MediaPurpose } from '../../offline/mutations/types';
import type { ImageSource } from '../../offline/uploads/hooks';
import type { LocalFile } from '../../services/LocalFile';
import { useServices } from '../../services/ServicesContext';
import SyncLabel from '../sync/SyncLabel';
import { Banner, Button, Field, IconButton, Row } from '../ui';
import type { FieldProps } from '../ui/Field';
import MediaImage from './MediaImage';

const MAX_MEGABYTES = 15;

type Props = FieldProps & {
  purpose: MediaPurpose;
  source: ImageSource | null;
  isUploadPending: boolean;
  /** Receives null when the user removes the image. */
  onChange: (file: LocalFile | null) => Promise<void> | void;
};

/** An image with the buttons that take, choose and remove it. The caller stores the choice. */
export default function ImageInput({
  purpose,
  source,
  isUploadPending,
  onChange,
  error,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const { imagePicker, crashReporter } = useServices();
  const [problem, setProblem] = useState<'permission_denied' | 'too_large' | 'pick_failed'>();
  const { label } = fieldProps;

  async function pickImage(origin: 'camera' | 'library') {
    const result = await imagePicker.pickImage(origin);
    if (result.status === 'permission_denied') return setProblem('permission_denied');
    if (result.status === 'cancelled') return;
    if ((result.file.size ?? 0) > MAX_MEGABYTES * 1024 * 1024) return setProblem('too_large');
    await onChange(result.file);
  }

  async function runAction(action: () => Promise<void> | void) {
    setProblem(undefined);
    try {
      await action();
    } catch (cause) {
      crashReporter.recordError(cause);
      setProblem('pick_failed');
    }
  }

  const hasFileProblem = problem === 'too_large' || problem === 'pick_failed';
  return (
    <Field
      {...fieldProps}
      error={hasFileProblem ? t(`media.${problem}`, { limit: MAX_MEGABYTES }) : error}
    >
      {source && (
        <MediaImage
          {...source}
          label={label}
          contentFit={purpose === 'cover' ? 'cover' : 'contain'}
          style={styles[purpose]}
        />
      )}
      <SyncLabel state={isUploadPending ? 'upload_pending' : undefined} />
      <Row>
        {purpose === 'receipt' && (
          <Button
            label={t('media.take_photo')}
            icon="camera-outline"
            variant="secondary"
            compact
            onPress={() => runAction(() => pickImage('camera'))}
            style={styles.button}
          />
        )}
        <Button
          label={source ? t('media.replace') : t('media.choose')}
          accessibilityLabel={t('media.choose_for', { label })}
          icon="image-outline"
          variant="secondary"
          compact
          onPress={() => runAction(() => pickImage('library'))}
          style={styles.button}
        />
        {source && (
          <IconButton
            icon="trash-can-outline"
            label={t('media.remove', { label })}
            onPress={() => runAction(() => onChange(null))}
          />
        )}
      </Row>
      {problem === 'permission_denied' && (
        <Banner
          tone="warning"
          message={t('media.permission_denied')}
          action={{ label: t('media.open_settings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  receipt: { height: 180 },
  cover: { aspectRatio: 16 / 9 },
  logo: { width: 112, height: 112 },
  button: { flex: 1 },
});
