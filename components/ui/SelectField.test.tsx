import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@/test/renderComponent';
import { selectOption } from '@/test/userActions';

import { SelectField } from './SelectField';

afterEach(() => jest.restoreAllMocks());

const options = [
  { value: 45, label: 'Mitre' },
  { value: 90, label: 'Square' },
];

test('reports the value of the chosen option with its type', async () => {
  const onChange = jest.fn();
  renderComponent(<SelectField label="Angle" options={options} value={45} onChange={onChange} />);

  await selectOption('Angle', 'Square');

  expect(onChange.mock.calls).toEqual([[90]]);
});

test('lets the first option be chosen while nothing is selected', async () => {
  const onChange = jest.fn();
  renderComponent(<SelectField label="Angle" options={options} value={null} onChange={onChange} />);

  await selectOption('Angle', 'Mitre');

  expect(onChange.mock.calls).toEqual([[45]]);
});

test('shows its error', () => {
  renderComponent(
    <SelectField
      label="Angle"
      options={options}
      value={null}
      onChange={jest.fn()}
      error="Choose an angle"
    />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Choose an angle');
});

test('on iOS ignores the options that the wheel only rested on', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  renderComponent(<SelectField label="Angle" options={options} value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('combobox', { name: 'Angle' }));

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '0');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '1');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([[90]]);
});
