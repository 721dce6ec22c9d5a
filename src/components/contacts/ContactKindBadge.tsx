import { useTranslation } from 'react-i18next';

import type { ContactKind } from '../../api/contacts';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui';

const KIND_TONES: Record<ContactKind, Tone> = {
  lead: 'warning',
  client: 'info',
  vendor: 'neutral',
};

type Props = { kind: ContactKind };

export default function ContactKindBadge({ kind }: Props) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`contacts.kind.${kind}`)} tone={KIND_TONES[kind]} />;
}
