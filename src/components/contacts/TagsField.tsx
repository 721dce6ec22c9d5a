import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useContactTags } from '../../api/contacts';
import { spacing } from '../../theme';
import { findSuggestions } from '../../utils/suggestions';
import { Button, Chip, TextField } from '../ui';
import { appendTag, MAX_TAG_COUNT, MAX_TAG_LENGTH } from './contactFormValues';
import type { ContactFormControl } from './useContactForm';

type Props = { control: ContactFormControl };

export default function TagsField({ control }: Props) {
  const { t } = useTranslation();
  const { field: tagsField } = useController({ control, name: 'tags' });
  const { field: draftField } = useController({ control, name: 'tagDraft' });
  const tags = tagsField.value;
  const draft = draftField.value;
  const isFull = tags.length >= MAX_TAG_COUNT;
  const unusedTags = useContactTags().filter((tag) => !tags.includes(tag));
  const suggestions = isFull ? [] : findSuggestions(unusedTags, draft);

  function addTag(tag: string) {
    tagsField.onChange(appendTag(tags, tag));
    draftField.onChange('');
  }

  return (
    <View>
      <TextField
        label={t('contacts.fields.tags')}
        placeholder={t('contacts.form.tag_placeholder')}
        hint={isFull ? t('contacts.form.tag_limit', { limit: MAX_TAG_COUNT }) : undefined}
        value={draft}
        onChangeText={draftField.onChange}
        onSubmitEditing={() => addTag(draft)}
        submitBehavior="submit"
        enterKeyHint="done"
        maxLength={MAX_TAG_LENGTH}
        editable={!isFull}
        trailing={
          draft.trim() !== '' && (
            <Button
              label={t('common.actions.add')}
              variant="text"
              compact
              onPress={() => addTag(draft)}
              style={styles.addButton}
            />
          )
        }
        optional
      />
      <View style={styles.chips}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            icon="close"
            selected
            onPress={() => tagsField.onChange(tags.filter((other) => other !== tag))}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip key={tag} role="checkbox" label={tag} icon="plus" onPress={() => addTag(tag)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { marginEnd: -spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: spacing.xs },
});
