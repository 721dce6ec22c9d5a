import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { Contact } from '../../api/contacts';
import { usePermissions } from '../../hooks/usePermissions';
import { spacing } from '../../theme';
import { AppText, Card, Icon, Row, useToast, type IconName } from '../ui';
import { buildContactLinks } from './contactLinks';

const CHANNELS = [
  { name: 'call', icon: 'phone-outline' },
  { name: 'whatsapp', icon: 'whatsapp' },
  { name: 'email', icon: 'email-outline' },
] as const;

type Props = { contact: Contact };

export default function ContactActions({ contact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { canViewFinance } = usePermissions();
  const links = buildContactLinks(contact);

  function openChannel(name: keyof typeof links) {
    const url = links[name];
    if (!url) return showToast(t(`contacts.actions.missing.${name}`), 'info');
    Linking.openURL(url).catch(() => showToast(t('contacts.actions.no_app'), 'danger'));
  }

  function renderTile(label: string, icon: IconName, onPress: () => void, isAvailable = true) {
    const color = isAvailable ? 'primaryText' : 'textSecondary';
    return (
      <Card key={label} onPress={onPress} style={[styles.tile, !isAvailable && styles.unavailable]}>
        <Icon name={icon} color={color} />
        <AppText
          variant="label"
          color={color}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </Card>
    );
  }

  return (
    <Row>
      {CHANNELS.map(({ name, icon }) =>
        renderTile(t(`contacts.actions.${name}`), icon, () => openChannel(name), !!links[name]),
      )}
      {canViewFinance &&
        contact.kind !== 'vendor' &&
        renderTile(t('contacts.actions.quote'), 'file-document-edit-outline', () =>
          navigation.navigate('QuotationForm', { clientId: contact.id }),
        )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm + 2,
  },
  unavailable: { backgroundColor: 'transparent' },
});
