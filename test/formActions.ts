import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses a button of the sheet or dialog that opened last. */
export function pressModalButton(name: string) {
  const modal = screen.UNSAFE_getAllByType(Modal).findLast(({ props }) => props.visible !== false);
  fireEvent.press(within(modal).getByRole('button', { name }));
}
