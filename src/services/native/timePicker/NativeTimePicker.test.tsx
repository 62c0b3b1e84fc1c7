import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeTimePicker } from './NativeTimePicker';

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(<NativeTimePicker label="Time" time="21:05" onChange={onChange} />);
  return onChange;
}

/** Returns the dialog's options. */
function openAndroidDialog() {
  const openSpy = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();
  fireEvent.press(screen.getByRole('button', { name: 'Time, 9:05 pm' }));
  return openSpy.mock.lastCall[0];
}

afterEach(() => jest.restoreAllMocks());

describe('NativeTimePicker on iOS', () => {
  it('gives the native view the time in UTC', () => {
    renderPicker('ios');

    expect(screen.getByLabelText('Time').props).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      date: Date.parse('2000-01-01T21:05Z'),
    });
  });

  it('reports a picked time as HH:mm', () => {
    const onChange = renderPicker('ios');

    fireEvent(screen.getByLabelText('Time'), 'change', {
      nativeEvent: { timestamp: Date.parse('2000-01-01T00:30Z') },
    });

    expect(onChange.mock.calls).toEqual([['00:30']]);
  });
});

describe('NativeTimePicker on Android', () => {
  it('opens the dialog at the time in UTC', () => {
    renderPicker('android');

    expect(openAndroidDialog()).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T21:05Z'),
    });
  });

  it('reports a confirmed time as HH:mm', () => {
    const onChange = renderPicker('android');

    openAndroidDialog().onValueChange({}, new Date('2000-01-01T06:45Z'));

    expect(onChange.mock.calls).toEqual([['06:45']]);
  });
});
