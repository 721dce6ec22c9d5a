import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useSlugAvailability, type Microsite } from '../../api/microsite';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { isolateLtr } from '../../utils/bidi';
import { toAsciiDigits } from '../../utils/digits';
import { Banner, Icon, TextField } from '../ui';

export const SLUG_PATTERN = /^[a-z0-9-]{3,40}$/;

function normalizeSlug(text: string): string {
  return toAsciiDigits(text).toLowerCase().replace(/[\s_]/g, '-');
}

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  microsite: Microsite;
};

/** Checks the slug's format and availability while the user types. */
export default function SlugField<Values extends FieldValues, Output>({
  control,
  name,
  microsite,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const slug: string = value;
  const debouncedSlug = useDebouncedValue(slug);
  const isChanged = slug !== microsite.slug;
  const isSettled = isChanged && slug === debouncedSlug;
  const isWellFormed = SLUG_PATTERN.test(slug);
  const { data, isFetching } = useSlugAvailability(
    microsite.eventId,
    isSettled && isWellFormed ? slug : null,
  );
  const address = microsite.url.replace(/^https?:\/\//, '').replace(/[^/]*$/, () => slug);

  function getLiveError(): string | undefined {
    if (isSettled && !isWellFormed) return t('microsite.editor.slug_format');
    return data?.available === false ? t('microsite.editor.slug_in_use') : undefined;
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('microsite.editor.slug')}
        value={slug}
        onChangeText={(text) => onChange(normalizeSlug(text))}
        onBlur={onBlur}
        error={fieldState.error?.message ?? getLiveError()}
        hint={
          data?.available
            ? t('microsite.editor.slug_available', { address: isolateLtr(address) })
            : isolateLtr(address)
        }
        trailing={
          isFetching ? (
            <ActivityIndicator aria-label={t('common.states.loading')} />
          ) : (
            data?.available && <Icon name="check-circle" color="success" />
          )
        }
        ltr
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {microsite.published && isChanged && (
        <Banner tone="warning" message={t('microsite.editor.slug_warning')} />
      )}
    </>
  );
}
