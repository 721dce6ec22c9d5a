import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Channel, MessageTemplate } from '../../api/messages';
import { joinDetails } from '../../utils/bidi';
import { SelectField } from '../ui';
import TemplateStatusBadge from './TemplateStatusBadge';

type Props = {
  channel: Channel;
  templates: MessageTemplate[];
  selected: MessageTemplate | undefined;
  onChange: (templateId: string) => void;
};

export default function TemplateSelectField({ channel, templates, selected, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = templates.map(({ id, name, language, status }) => ({
    value: id,
    label: joinDetails([name, t(`messages.language.${language}`)]),
    description: status === 'ready' ? undefined : t(`messages.template_status.${status}`),
    disabled: status !== 'ready',
  }));

  return (
    <SelectField
      label={t('messages.compose.template')}
      options={[
        ...options.filter((option) => !option.disabled),
        ...options.filter((option) => option.disabled),
      ]}
      value={selected?.id}
      onChange={onChange}
      trailing={selected && <TemplateStatusBadge template={selected} />}
      action={{
        label: t('messages.templates.manage'),
        icon: 'text-box-edit-outline',
        onPress: () => navigation.navigate('MessageTemplateList', { channel }),
      }}
    />
  );
}
