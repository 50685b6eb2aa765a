const mockDial = { at: null };

/** The moment that the user will choose in the system's picker. */
export const dial = mockDial;

jest.mock('@react-native-community/datetimepicker', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  const { atTimeOf } = jest.requireActual('@/domain/dhaka-time');

  function IosWheel({ onValueChange }) {
    const spin = useEffectEvent(() => onValueChange({}, new Date(mockDial.at)));
    useEffect(() => void spin(), []);
    return null;
  }

  // Each of Android's dialogs changes only its own half of the value that it was opened with.
  function open({ mode, value, onValueChange }) {
    const [day, time] = mode === 'date' ? [mockDial.at, +value] : [+value, mockDial.at];
    onValueChange({}, new Date(atTimeOf(day, time)));
  }

  return { __esModule: true, default: IosWheel, DateTimePickerAndroid: { open } };
});
