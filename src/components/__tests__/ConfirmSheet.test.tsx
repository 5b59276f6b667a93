import { screen } from '@testing-library/react-native';
import { pressHardwareBack, renderComponent, setPlatform } from 'dev/testing';
import { useState } from 'react';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

const TITLE = 'Delete this spotting?';

function DeleteButton({ onConfirm }: { onConfirm(): void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title={TITLE}
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

async function openSheet() {
  const onConfirm = jest.fn();
  const { user } = await renderComponent(<DeleteButton onConfirm={onConfirm} />);
  const pressButton = (name: string) => user.press(screen.getByRole('button', { name }));
  await pressButton('Open');
  return { onConfirm, pressButton };
}

describe('ConfirmSheet', () => {
  it('calls onConfirm from the confirm button', async () => {
    const { onConfirm, pressButton } = await openSheet();

    await pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it.each(['Cancel', 'Dismiss'])('closes without confirming on %s', async name => {
    const { onConfirm, pressButton } = await openSheet();

    await pressButton(name);

    expect(screen.queryByText(TITLE)).toBeNull();
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('closes on Android Back', async () => {
    setPlatform('android');
    await openSheet();

    await pressHardwareBack();

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it('hides the screen below it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('opens again after the user has dismissed it', async () => {
    const { pressButton } = await openSheet();
    await pressButton('Dismiss');

    await pressButton('Open');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});
