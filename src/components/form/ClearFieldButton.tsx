import { useTranslation } from 'react-i18next';

import IconButton from '../ui/IconButton';

type Props = { fieldLabel: string; onPress: () => void };

export default function ClearFieldButton({ fieldLabel, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      color="textSecondary"
      label={t('common.actions.clear_field', { label: fieldLabel })}
      onPress={onPress}
    />
  );
}
