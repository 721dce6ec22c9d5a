import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CachedGuest } from '../../offline/checkin/types';
import { createThemedStyles, radius } from '../../theme';
import { Avatar, Icon } from '../ui';

type Props = { guest: CachedGuest };

/** An avatar that has a star when the guest is a VIP. */
export default function GuestAvatar({ guest }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View>
      <Avatar name={guest.name} />
      {guest.isVip && (
        <View role="img" aria-label={t('guests.status.vip')} style={styles.star}>
          <Icon name="star" color="brand" size={12} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  star: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
