import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { NativeDateTimePicker } from '../NativeDateTimePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onChange = jest.fn()) {
  return (
    <NativeDateTimePicker
      label="Time"
      mode="datetime"
      value={new Date('2027-01-04T09:00')}
      onChange={onChange}
      onClose={jest.fn()}
    />
  );
}

beforeEach(() => openDialog.mockClear());

it('asks for the time on the chosen date, and reports both together', async () => {
  const onChange = jest.fn();
  await render(createPicker(onChange));

  openDialog.mock.lastCall[0].onValueChange({}, new Date('2027-01-02T09:00'));
  expect(openDialog.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-02T09:00'),
  });
  openDialog.mock.lastCall[0].onValueChange({}, new Date('2027-01-02T18:30'));

  expect(onChange.mock.calls).toEqual([[new Date('2027-01-02T18:30')]]);
});

it('does not open the dialog again when a handler changes', async () => {
  const { rerender } = await render(createPicker());

  await rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});
