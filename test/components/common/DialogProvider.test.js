import { screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/common/Button';
import { useDialog } from '../../../src/context/DialogContext';
import { installFakeTimers } from '../../support/fakeTimers';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressBack, pressButton } from '../../support/userActions';

installFakeTimers();

function DialogButton({ dialogs, onResult }) {
  const { showDialog } = useDialog();
  return (
    <Button
      label="Show"
      onPress={() =>
        dialogs.forEach(dialog => showDialog(dialog).then(onResult))
      }
    />
  );
}

async function showDialogs(...dialogs) {
  const onResult = jest.fn();
  const { services } = await renderWithProviders(
    <DialogButton dialogs={dialogs} onResult={onResult} />,
  );
  await pressButton('Show');
  return { services, onResult };
}

test('the confirm button resolves to true', async () => {
  const { onResult } = await showDialogs({
    title: 'Delete it?',
    confirmLabel: 'Delete',
  });

  await pressButton('Delete');

  expect(onResult).toHaveBeenCalledWith(true);
});

test('the cancel button resolves to false', async () => {
  const { onResult } = await showDialogs({ title: 'Delete it?' });

  await pressButton('Cancel');

  expect(onResult).toHaveBeenCalledWith(false);
});

test('the back button resolves to false', async () => {
  const { services, onResult } = await showDialogs({ title: 'Delete it?' });

  await pressBack(services);

  expect(onResult).toHaveBeenCalledWith(false);
});

test('a second dialog waits for the first', async () => {
  await showDialogs({ title: 'First' }, { title: 'Second' });
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();

  await pressButton('OK');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
