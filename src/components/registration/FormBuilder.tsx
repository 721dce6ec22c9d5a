import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { FormField } from '../../api/registration';
import { spacing } from '../../theme';
import { AppText, GroupedItem, Icon, ListRow, SectionHeader, useBottomInset } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';
import FormFieldRow, { DRAG_DELAY_MS } from './FormFieldRow';
import FormFieldSheet from './FormFieldSheet';
import MoveFieldSheet from './MoveFieldSheet';
import { useFormFieldList } from './useFormFieldList';

// The list's pan starts after the handle's long press, so a swipe still scrolls, refreshes or goes back.
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

type Props = {
  eventId: string;
  savedFields: FormField[];
  /** Content that scrolls above the form. */
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export default function FormBuilder({ eventId, savedFields, header, onRefresh }: Props) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const { fields, moveField, setRequired } = useFormFieldList(eventId, savedFields, onRefresh);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const [editedField, setEditedField] = useState<FormField | 'new' | null>(null);
  const [movedFieldId, setMovedFieldId] = useState<string | null>(null);
  const movedField = fields.find(({ id }) => id === movedFieldId);
  const lockIcon = <Icon name="lock-outline" size={20} color="textSecondary" />;

  const listHeader = (
    <View style={styles.header}>
      {header}
      <SectionHeader
        title={t('registration.form.title')}
        action={{
          icon: 'plus',
          label: t('registration.form.add'),
          onPress: () => setEditedField('new'),
        }}
      />
      <GroupedItem isFirst isLast={fields.length === 0}>
        <ListRow
          leading={lockIcon}
          title={t('registration.form.fixed_fields')}
          subtitle={t('registration.form.fixed_fields_hint')}
        />
      </GroupedItem>
    </View>
  );

  return (
    <>
      <ReorderableList
        data={fields}
        keyExtractor={({ id }) => id}
        onReorder={({ from, to }) => moveField(from, to)}
        panGesture={panGesture}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xxl }]}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={false} isLast={index === fields.length - 1}>
            <FormFieldRow
              field={item}
              onEdit={() => setEditedField(item)}
              onMove={() => setMovedFieldId(item.id)}
              onRequiredChange={(required) => setRequired(item.id, required)}
            />
          </GroupedItem>
        )}
        ListFooterComponent={
          <AppText variant="small" color="textSecondary" style={styles.hint}>
            {t(fields.length ? 'registration.form.hint' : 'registration.form.empty')}
          </AppText>
        }
      />
      {editedField && (
        <FormFieldSheet
          eventId={eventId}
          field={editedField === 'new' ? undefined : editedField}
          onClose={() => setEditedField(null)}
        />
      )}
      {movedField && (
        <MoveFieldSheet
          fields={fields}
          field={movedField}
          onMove={moveField}
          onClose={() => setMovedFieldId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md },
  hint: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
