import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius } from '../../theme';
import { AppText, Row } from '../ui';

type Props = { isRenewal: boolean };

export default function OtpInstructions({ isRenewal }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const instructions = [
    t('einvoicing.otp.sign_in'),
    isRenewal ? t('einvoicing.otp.choose_renewal') : t('einvoicing.otp.choose_onboarding'),
    t('einvoicing.otp.enter'),
  ];

  return instructions.map((instruction, index) => (
    <Row key={instruction} gap="md">
      <View style={styles.number}>
        <AppText variant="labelStrong" color="primaryText" align="center">
          {formatNumber(index + 1)}
        </AppText>
      </View>
      <AppText style={styles.instruction}>{instruction}</AppText>
    </Row>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    minWidth: 28,
    minHeight: 28,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  instruction: { flex: 1 },
}));
