import { useEffect, useState } from 'react';

import { devServer } from '../devServer';
import type { Mail } from '../DevServerClient';
import { MenuButton, MenuSection, MenuText } from './menuControls';

const MAX_MAIL_COUNT = 10;

export default function MailSection() {
  const [mails, setMails] = useState<Mail[]>([]);
  const [status, setStatus] = useState('Loading…');
  const [openMailId, setOpenMailId] = useState<string>();

  useEffect(() => {
    devServer.listMail().then(
      (allMails) => {
        setMails(allMails.slice(0, MAX_MAIL_COUNT));
        setOpenMailId(allMails[0]?.id);
        setStatus('No mail has been sent yet.');
      },
      (error) => setStatus(String(error)),
    );
  }, []);

  return (
    <MenuSection title="Captured mail">
      {mails.length === 0 && <MenuText>{status}</MenuText>}
      {mails.map(({ id, to, subject, text }) =>
        id === openMailId ? (
          <MenuText key={id}>{`To ${to}: ${subject}\n\n${text}`}</MenuText>
        ) : (
          <MenuButton key={id} label={`To ${to}: ${subject}`} onPress={() => setOpenMailId(id)} />
        ),
      )}
    </MenuSection>
  );
}
