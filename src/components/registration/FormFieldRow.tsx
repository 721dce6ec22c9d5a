import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { FormField } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { getLocalizedText } from '../../utils/localizedText';
import { AppText, Icon, Switch, Touchable } from '../ui';

export const DRAG_DELAY_MS = 200;

type Props = {
  field: FormField;
  onEdit: () => void;
  /** Runs on a tap of the drag handle, to offer moving without a drag. */
  onMove: () => void;
  onRequiredChange: (required: boolean) => void;
};

export default function FormFieldRow({ field, onEdit, onMove, onRequiredChange }: Props) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const startDrag = useReorderableDrag();
  const label = getLocalizedText(field.label, language);
  const details = joinDetails([
    t(`registration.form.kinds.${field.kind}`),
    field.kind === 'select'
      ? t('registration.form.option_count', { count: field.options.length })
      : null,
    field.required ? t('registration.form.required_detail') : null,
  ]);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('registration.form.move', { label })}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => onMove()}
        style={styles.handle}
      >
        <Icon name="drag-vertical" color="textSecondary" />
      </Touchable>
      <Touchable onPress={() => onEdit()} style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {details}
        </AppText>
      </Touchable>
      <Switch
        label={t('registration.form.require', { label })}
        value={field.required}
        onChange={onRequiredChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingEnd: spacing.lg },
  handle: { width: sizes.control, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, paddingVertical: spacing.md, paddingEnd: spacing.sm },
});
