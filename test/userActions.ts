import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses an option of a SelectField: through the wheel on iOS, and the dialog on Android. */
export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('combobox', { name: label }));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  const item = picker.props.children.flat().find((child) => child?.props?.label === optionLabel);
  await act(async () => picker.props.onValueChange(item.props.value));
  if (Platform.OS === 'ios')
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
}

export async function chooseSheetAction(label: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: label })));
}
