import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from './Icon';
import IconButton from './IconButton';
import ListRow from './ListRow';
import Sheet from './Sheet';

export type MenuAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  /** Disables the action and is displayed under its label. */
  disabledReason?: string;
};

type Props = {
  title: string;
  /** Falsy entries are skipped, so an action can be conditional. */
  actions: readonly (MenuAction | false | null | undefined)[];
  /** The accessible name of the button. */
  label?: string;
};

/** The ⋮ button and its sheet. An action runs after the sheet has closed, so it may open another. */
export default function ActionMenu({ title, actions, label }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedActionRef = useRef<MenuAction | null>(null);
  const availableActions = actions.filter((action) => !!action);

  function selectAction(action: MenuAction) {
    selectedActionRef.current = action;
    setIsOpen(false);
  }

  function runSelectedAction() {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  if (availableActions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label ?? t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        layout="rows"
        onClose={() => setIsOpen(false)}
        onClosed={runSelectedAction}
      >
        {availableActions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.disabledReason}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabledReason !== undefined}
            showChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </Sheet>
    </>
  );
}
