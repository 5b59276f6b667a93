import type { ComponentProps } from 'react';
import { FullScreenModal } from '../FullScreenModal';
import { TypePickerList } from './TypePickerList';

interface TypePickerProps extends ComponentProps<typeof TypePickerList> {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** See `FullScreenModal`. */
  onDismiss?(): void;
}

/** Calls `onClose` after a choice as well as on dismissal. */
export function TypePicker({
  isOpen,
  title,
  onSelect,
  onClose,
  onDismiss,
  ...listProps
}: TypePickerProps) {
  function selectType(typeId: string): void {
    onSelect(typeId);
    onClose();
  }

  return (
    <FullScreenModal isOpen={isOpen} title={title} onClose={onClose} onDismiss={onDismiss}>
      <TypePickerList {...listProps} onSelect={selectType} />
    </FullScreenModal>
  );
}
