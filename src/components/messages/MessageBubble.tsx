import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageContent, VariableValues } from '../../api/messages';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText, Divider, Icon, Row } from '../ui';
import FilledText from './FilledText';
import { splitTemplateText } from './templateText';

type Props = {
  content: Pick<MessageContent, 'language' | 'subject' | 'body' | 'whatsapp'>;
  /** Defaults to the variables' labels. */
  values?: Partial<VariableValues> | null;
  /** False for invitees who have not accepted, whose email has no QR code. */
  hasTickets?: boolean;
};

/** A message as its recipient sees it. */
export default function MessageBubble({ content, values: knownValues, hasTickets = true }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, subject, body, whatsapp } = content;
  const values = {
    guestName: t('messages.variable.guest_name'),
    eventName: t('messages.variable.event_name'),
    qrLink: t('messages.variable.qr_link'),
    ...knownValues,
  };
  const textProps = { language, values };
  const hasTicketLink = splitTemplateText(body, values).some((part) => part.kind === 'qr_link');
  const qrCode = (
    <Row style={styles.qrCode}>
      <Icon name="qrcode" color="textSecondary" />
      <AppText variant="small" color="textSecondary">
        {t('messages.preview.qr_code')}
      </AppText>
    </Row>
  );

  return (
    <View style={styles.backdrop}>
      <View style={[styles.bubble, whatsapp && styles.chatBubble]}>
        {whatsapp?.hasImage && qrCode}
        {subject ? <FilledText {...textProps} text={subject} variant="bodyStrong" /> : null}
        {subject && !whatsapp ? <Divider /> : null}
        <FilledText {...textProps} text={body} />
        {!whatsapp && hasTicketLink && hasTickets && qrCode}
        {whatsapp?.footer ? (
          <FilledText {...textProps} text={whatsapp.footer} variant="small" />
        ) : null}
        {whatsapp?.buttons.map((label, index) => (
          <View key={index} style={styles.button}>
            <Divider />
            <AppText variant="labelStrong" color="primaryText" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  bubble: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  chatBubble: { marginEnd: spacing.xxl, borderTopStartRadius: spacing.xs },
  qrCode: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
  button: { gap: spacing.sm },
}));
