import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactTags } from '../../api/contacts';
import { IconButton, SelectSheet } from '../ui';

type Props = { value: string | undefined; onChange: (tag: string | undefined) => void };

/** Renders nothing until the workspace has a tag. */
export default function TagFilterButton({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const tags = useContactTags();

  if (tags.length === 0) return null;
  return (
    <>
      <IconButton
        icon={value ? 'tag' : 'tag-outline'}
        variant="outlined"
        label={t('contacts.list.filter_by_tag')}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={t('contacts.list.filter_by_tag')}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        value={value}
        onChange={onChange}
        onClear={() => onChange(undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
