import { Fragment } from 'react';
import { Divider } from '@/components/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';

export const OFFLINE_ACTION_DESCRIPTION = "Available when you're back online";

export type MenuAction = ListRowProps;

interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  actions: MenuAction[];
  onClose(): void;
}

/** A "…" menu, which closes when an action is chosen. */
export function ActionMenu({ isOpen, title, actions, onClose }: ActionMenuProps) {
  return (
    <Sheet isTitleHidden isOpen={isOpen} title={title} onClose={onClose}>
      {actions.map((action, index) => (
        <Fragment key={action.label}>
          {index > 0 && <Divider />}
          <ListRow
            trailing={null}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
