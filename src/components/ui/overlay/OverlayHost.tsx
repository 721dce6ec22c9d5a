import { useContext, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../layout';
import ConfirmDialog from './ConfirmDialog';
import { OverlayStateContext, useOverlayActions } from './OverlayContext';
import Toast from './Toast';

type Props = {
  /** Null for the root host. */
  hostId: string | null;
  children: ReactNode;
};

export default function OverlayHost({ hostId, children }: Props) {
  const { registerHost, resolveConfirmation } = useOverlayActions();
  const { topHostId, confirmation, toast } = useContext(OverlayStateContext);
  const isTopHost = topHostId === hostId;
  const isConfirming = isTopHost && confirmation !== null;

  useEffect(() => (hostId === null ? undefined : registerHost(hostId)), [hostId, registerHost]);

  return (
    <View style={layoutStyles.fill}>
      <View style={layoutStyles.fill} aria-hidden={isConfirming} collapsable={false}>
        {children}
      </View>
      {isConfirming && <ConfirmDialog {...confirmation} onResolve={resolveConfirmation} />}
      {isTopHost && toast && <Toast {...toast} />}
    </View>
  );
}
