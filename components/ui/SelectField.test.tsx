import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';
import { selectOption } from '@/test/userActions';

import { SelectField } from './SelectField';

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
