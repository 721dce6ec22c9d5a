import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import { layoutStyles, useBottomInset } from './layout';

type Props = {
  children: ReactNode;
  /** A line above the buttons, such as the reason why one is disabled. */
  note?: string;
};

export default function Footer({ children, note }: Props) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={[layoutStyles.readableWidth, styles.content]}>
        {note ? (
          <AppText variant="small" color="textSecondary" align="center">
            {note}
          </AppText>
        ) : null}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
