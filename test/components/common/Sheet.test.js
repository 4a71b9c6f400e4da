import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '../../../src/components/common/Button';
import { Sheet } from '../../../src/components/common/Sheet';
import { TextField } from '../../../src/components/common/TextField';
import { useDialog } from '../../../src/context/DialogContext';
import { useToast } from '../../../src/context/ToastContext';
import { TRANSITION_DURATION_MS } from '../../../src/theme/metrics';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressBack, pressButton } from '../../support/userActions';

installFakeTimers();

function SheetOwner() {
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState('');

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Options" onClose={() => setIsOpen(false)}>
        <TextField label="Name" value={name} onChangeText={setName} />
        <Button label="Reset" onPress={() => setName('')} />
        <Button label="Ask" onPress={() => showDialog({ title: 'Sure?' })} />
        <Button label="Copy" onPress={() => showToast({ title: 'Copied' })} />
      </Sheet>
    </>
  );
}

async function openSheet() {
  const { services } = await renderWithProviders(<SheetOwner />);
  await pressButton('Open');
  return services;
}

test('an open sheet hides the screen from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
});

test('a closed sheet unmounts after its transition', async () => {
  await openSheet();

  await pressButton('Close');
  await advanceTime(TRANSITION_DURATION_MS);

  expect(
    screen.queryByText('Options', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('the back button closes the sheet', async () => {
  const services = await openSheet();

  await pressBack(services);

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});

test('the back button closes only the dialog that is over the sheet', async () => {
  const services = await openSheet();
  await pressButton('Ask');

  await pressBack(services);

  expect(screen.queryByText('Sure?')).not.toBeOnTheScreen();
  expect(screen.getByText('Options')).toBeOnTheScreen();
});

test('a toast is shown while the sheet is open', async () => {
  await openSheet();

  await pressButton('Copy');

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a field in the sheet follows the state of its owner', async () => {
  await openSheet();
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Biology');

  await pressButton('Reset');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
