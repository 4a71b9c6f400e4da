import { act, fireEvent, screen } from '@testing-library/react-native';

/** Unlike fireEventAsync, it does not wait for a handler that awaits a dialog. */
export function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

/** Presses Android's back button. */
export function pressBack({ backHandler }) {
  return act(async () => backHandler.pressBack());
}
