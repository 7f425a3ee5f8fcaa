import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

function renderPicker(props) {
  render(<NativeDateTimePicker accessibilityLabel="Takeoff" {...props} />);
  return screen.getByLabelText('Takeoff');
}

test.each([
  { mode: 'date', value: '2026-07-01', expectedInstant: '2026-07-01T12:00:00Z' },
  { mode: 'time', value: '14:30', expectedInstant: '2001-01-01T14:30:00Z' },
])('gives the system picker the $mode in UTC', ({ mode, value, expectedInstant }) => {
  const picker = renderPicker({ mode, value });

  expect(picker.props).toMatchObject({ timeZoneName: 'UTC', date: Date.parse(expectedInstant) });
});

test.each([
  { mode: 'date', value: '2026-07-01', expectedValue: '2026-07-02' },
  { mode: 'time', value: '14:30', expectedValue: '23:45' },
])('reads the selected $mode in UTC', ({ mode, value, expectedValue }) => {
  const onChange = jest.fn();
  const picker = renderPicker({ mode, value, onChange });

  fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.parse('2026-07-02T23:45:00Z') } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
