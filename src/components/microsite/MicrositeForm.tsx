import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useSaveMicrosite, type Microsite } from '../../api/microsite';
import { i18n } from '../../locales';
import { useLanguageOptions } from '../auth/useLanguageOptions';
import { FormScreen, FormSegmentedField, FormTextField, optionalText } from '../form';
import { useToast } from '../ui';
import SlugField, { SLUG_PATTERN } from './SlugField';

const MAX_DESCRIPTION_LENGTH = 5000;
const DESCRIPTION_HEIGHT = 150;

const schema = z.object({
  slug: z.string().regex(SLUG_PATTERN, { error: () => i18n.t('microsite.editor.slug_format') }),
  language: z.enum(['en', 'ar']),
  description: z.object({
    en: optionalText(MAX_DESCRIPTION_LENGTH),
    ar: optionalText(MAX_DESCRIPTION_LENGTH),
  }),
});

type Props = { microsite: Microsite };

export default function MicrositeForm({ microsite }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const languageOptions = useLanguageOptions();
  const saveMicrosite = useSaveMicrosite(microsite.eventId);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      slug: microsite.slug,
      language: microsite.language,
      description: { en: microsite.description.en ?? '', ar: microsite.description.ar ?? '' },
    },
  });
  const { control } = form;

  async function handleSubmit(values: z.output<typeof schema>) {
    await saveMicrosite.mutateAsync(values);
    showToast(t('microsite.editor.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('microsite.edit')}
      submitLabel={t('common.actions.save')}
      onSubmit={handleSubmit}
    >
      <SlugField control={control} name="slug" microsite={microsite} />
      <FormSegmentedField
        control={control}
        name="language"
        label={t('microsite.editor.language')}
        hint={t('microsite.editor.language_hint')}
        options={languageOptions}
      />
      <FormTextField
        control={control}
        name="description.en"
        kind="multiline"
        label={t('microsite.editor.description_en')}
        style={styles.englishText}
        optional
      />
      <FormTextField
        control={control}
        name="description.ar"
        kind="multiline"
        label={t('microsite.editor.description_ar')}
        style={styles.arabicText}
        hint={t('microsite.editor.description_hint')}
        optional
      />
    </FormScreen>
  );
}

// Each description is aligned for its own language, whatever the app's language is.
const styles = StyleSheet.create({
  englishText: { minHeight: DESCRIPTION_HEIGHT, textAlign: 'left', writingDirection: 'ltr' },
  arabicText: { minHeight: DESCRIPTION_HEIGHT, textAlign: 'right', writingDirection: 'rtl' },
});
