import { useTranslation } from 'react-i18next';

import type { FormField } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalizedText } from '../../utils/localizedText';
import { AppText, Button, ButtonRow, Sheet } from '../ui';

type Props = {
  fields: FormField[];
  field: FormField;
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
};

/** Reorders without a drag, for screen readers and switch control. */
export default function MoveFieldSheet({ fields, field, onMove, onClose }: Props) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const index = fields.indexOf(field);

  return (
    <Sheet title={getLocalizedText(field.label, language)} onClose={onClose}>
      <AppText aria-live="polite" color="textSecondary">
        {t('registration.form.position', { position: index + 1, total: fields.length })}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="arrow-up"
          label={t('registration.form.move_up')}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('registration.form.move_down')}
          disabled={index === fields.length - 1}
          onPress={() => onMove(index, index + 1)}
        />
      </ButtonRow>
    </Sheet>
  );
}
