import '../../../tests/phones/support/datePicker';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { DateField } from './DateField';

jest.mock('../overlays/Sheet', () => ({ Sheet: ({ visible, children }) => (visible ? children : null) }));
jest.mock('../display/Icon', () => ({ Icon: () => null }));

it("opens the system's calendar on the day, and gives back the local day that was picked", () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <DateField label="Date" value="2027-01-06" onChange={onChange} />
    </I18nextProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date, 6 Jan 2027' }));

  const picker =
    Platform.OS === 'android' ? openDialog.mock.calls[0][0] : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value.toDateString()).toBe('Wed Jan 06 2027');
  picker.onValueChange({}, new Date(2027, 1, 28, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2027-02-28');
});
