import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { TextField } from './TextField';

test('announces its error with its label', () => {
  renderComponent(<TextField label="Width" error="Enter 200 to 6000" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Width: Enter 200 to 6000',
  );
});

test.each([
  [{ isMeasurement: true }, 'Next'],
  [{ isMeasurement: true, returnKeyType: 'done' }, 'Done'],
  [{ keyboardType: 'number-pad' }, 'Done'],
])('with %j labels the key above the iOS number pad %s', (props, expected) => {
  renderComponent(<TextField label="Width" {...props} />);

  expect(screen.getByLabelText('Width')).toHaveProp('inputAccessoryViewButtonLabel', expected);
});

test('keeps its box as the native parent, so that Android selects no text during typing', () => {
  renderComponent(<TextField label="Width" isMeasurement />);

  expect(screen.UNSAFE_getAllByProps({ collapsable: false }).at(-1)).toContainElement(
    screen.getByLabelText('Width'),
  );
});

describe('select-all on focus', () => {
  test('applies to a measurement that has a value', () => {
    renderComponent(<TextField label="Width" isMeasurement value="1200" />);

    expect(screen.getByLabelText('Width')).toHaveProp('selectTextOnFocus', true);
  });

  test('does not apply to an empty measurement', () => {
    renderComponent(<TextField label="Width" isMeasurement value="" />);

    expect(screen.getByLabelText('Width')).toHaveProp('selectTextOnFocus', false);
  });

  test('does not apply once the measurement has the focus', () => {
    renderComponent(<TextField label="Width" isMeasurement value="12" />);
    fireEvent(screen.getByLabelText('Width'), 'focus');

    expect(screen.getByLabelText('Width')).toHaveProp('selectTextOnFocus', false);
  });
});
