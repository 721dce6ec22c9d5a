import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import { useIosAnnouncement } from './useIosAnnouncement';

type Props = { message: string | undefined };

export default function FieldError({ message }: Props) {
  useIosAnnouncement(message);

  if (!message) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <AppText variant="small" color="danger" style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, text: { flex: 1 } });
