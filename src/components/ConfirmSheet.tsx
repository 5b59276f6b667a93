import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet, SheetContent } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The failure of the last attempt, shown above the buttons. */
  error?: unknown;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <SheetContent>
        <Text color="textSecondary">{message}</Text>
        {Boolean(error) && <ErrorBanner error={error} />}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </SheetContent>
    </Sheet>
  );
}
