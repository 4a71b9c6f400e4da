import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../src/components/common/Button';
import { Sheet } from '../../../src/components/common/Sheet';
import { useToast } from '../../../src/context/ToastContext';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressButton } from '../../support/userActions';

installFakeTimers();

function ToastButton({ toast }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

function SheetButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Export" onClose={() => setIsOpen(false)} />
    </>
  );
}

async function renderToast(toast) {
  await renderWithProviders(
    <>
      <ToastButton toast={toast} />
      <SheetButton />
    </>,
  );
  await pressButton('Show');
}

test('a toast is announced to screen readers', async () => {
  await renderToast({ title: 'Copied', message: 'buy milk' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Copied. buy milk',
  );
});

test('a toast disappears by itself', async () => {
  await renderToast({ title: 'Copied' });

  await advanceTime(4000);

  expect(screen.queryByText('Copied')).not.toBeOnTheScreen();
});

test('a toast with an action stays longer', async () => {
  await renderToast({ title: 'Deleted', action: { label: 'Undo' } });

  await advanceTime(4000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('a toast that replaces another gets its full duration', async () => {
  await renderToast({ title: 'Copied' });
  await advanceTime(3000);

  await pressButton('Show');
  await advanceTime(3000);

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('the action runs and dismisses the toast', async () => {
  const onPress = jest.fn();
  await renderToast({ title: 'Deleted', action: { label: 'Undo', onPress } });

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});

test('a confirmation is dismissed when a sheet opens', async () => {
  await renderToast({ title: 'Imported', tone: 'success' });

  await pressButton('Open');

  expect(screen.queryByText('Imported')).not.toBeOnTheScreen();
});

test('a problem stays when a sheet opens', async () => {
  await renderToast({ title: 'Not saved', tone: 'danger' });

  await pressButton('Open');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
