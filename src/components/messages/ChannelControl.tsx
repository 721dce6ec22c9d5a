import { useTranslation } from 'react-i18next';

import type { Channel } from '../../api/messages';
import { SegmentedControl } from '../ui';

const CHANNELS: Channel[] = ['email', 'whatsapp'];

type Props = { value: Channel; onChange: (channel: Channel) => void };

export default function ChannelControl({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      label={t('messages.compose.channel')}
      options={CHANNELS.map((channel) => ({
        value: channel,
        label: t(`messages.channel.${channel}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
