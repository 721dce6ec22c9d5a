import { useTranslation } from 'react-i18next';

import { savePreferences } from '../../stores/preferencesStore';
import { BADGE_SIZE_NAMES, type BadgeSizeName } from '../../utils/badges/badgeSizes';
import { SelectField } from '../ui';

type Props = { value: BadgeSizeName };

/** The choice is saved for this phone, so the scanner prints in it too. */
export default function BadgeSizeField({ value }: Props) {
  const { t } = useTranslation();

  return (
    <SelectField
      label={t('badges.size')}
      hint={t('badges.size_hint')}
      value={value}
      options={BADGE_SIZE_NAMES.map((name) => ({
        value: name,
        label: t(`badges.sizes.${name}.label`),
        description: t(`badges.sizes.${name}.description`),
      }))}
      onChange={(badgeSize) => void savePreferences({ badgeSize })}
    />
  );
}
