import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { httpClient } from '../../api/httpClient';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ImageSource } from '../../offline/uploads/hooks';
import { useSessionStore } from '../../stores/sessionStore';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText, Icon } from '../ui';

type Props = ImageSource & {
  label: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
};

/** Shows a file on this phone, or an uploaded image, which it requests with the session token. */
export default function MediaImage({ label, contentFit = 'cover', style, ...source }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const token = useSessionStore((state) => state.token);
  const isLocal = 'uri' in source;
  const uri = isLocal ? source.uri : httpClient.getUri({ url: `/media/${source.mediaId}` });
  const [headers] = useState({ Authorization: `Bearer ${token}` });
  // A change of connection makes a new key, and so another attempt.
  const attemptKey = `${uri} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {failedAttemptKey === attemptKey ? (
        <>
          <Icon name="image-off-outline" color="textSecondary" />
          <AppText variant="small" color="textSecondary" align="center">
            {t('media.load_failed')}
          </AppText>
        </>
      ) : (
        <Image
          source={isLocal ? { uri } : { uri, headers }}
          accessibilityLabel={label}
          accessible
          contentFit={contentFit}
          // Sign-out cannot erase the library's disk cache, so a receipt is never written to it.
          cachePolicy="memory"
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
