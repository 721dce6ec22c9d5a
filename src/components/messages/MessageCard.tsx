import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import { AppText, Card, IconTile, ProgressBar, Row, StatusBadge } from '../ui';
import { CHANNEL_ICONS } from './channels';
import { useMessageLabels } from './useMessageLabels';

type Props = { message: Message; onPress: () => void };

export default function MessageCard({ message, onPress }: Props) {
  const { details, badge, progress, outcomes } = useMessageLabels(message);
  const { channel, name } = message.content;

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile
          icon={CHANNEL_ICONS[channel]}
          tone={channel === 'email' ? 'primary' : 'success'}
        />
        <View style={styles.fill}>
          <Row>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
              {name}
            </AppText>
            <StatusBadge {...badge} />
          </Row>
          <AppText variant="small" color="textSecondary">
            {details}
          </AppText>
        </View>
      </Row>
      <ProgressBar {...progress} />
      <AppText variant="small" color="textSecondary">
        {outcomes}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
