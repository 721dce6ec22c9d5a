import { useState } from 'react';

import { useSessionStore } from '../../src/stores/sessionStore';
import { devServer } from '../devServer';
import { emitPushMessage } from '../fakePushService';
import { MenuButton, MenuSection, MenuText } from './menuControls';

type Props = { onClose(): void };

export default function PushSection({ onClose }: Props) {
  const token = useSessionStore((session) => session.token);
  const [errorText, setErrorText] = useState<string>();
  if (!token) {
    return null;
  }

  const pushEventUpdates = async () => {
    try {
      const events = await devServer.sendRequest<{ items: { id: string }[] }>('GET', '/events', {
        token,
      });
      events.items.forEach(({ id }) => emitPushMessage({ type: 'event_updated', eventId: id }));
      onClose();
    } catch (error) {
      setErrorText(String(error));
    }
  };

  return (
    <MenuSection title="Push">
      <MenuButton label="Push an update for each event" onPress={pushEventUpdates} />
      {errorText && <MenuText>{errorText}</MenuText>}
    </MenuSection>
  );
}
