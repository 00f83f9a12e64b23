import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { DatePickerView } from '../DatePickerView';
import { ScannerView } from '../ScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('ScannerView', () => {
  test('reports the first readable code in a frame', async () => {
    const onScan = jest.fn();
    await render(<ScannerView onScan={onScan} onError={jest.fn()} />);

    useObjectOutput.mock.lastCall[0].onObjectsScanned([
      { type: 'qr', value: undefined },
      { type: 'qr', value: 'payload' },
    ]);

    expect(onScan.mock.calls).toEqual([['payload']]);
  });

  test('keeps its output types across renders', async () => {
    await render(<ScannerView onScan={jest.fn()} onError={jest.fn()} />);
    await screen.rerender(
      <ScannerView onScan={jest.fn()} onError={jest.fn()} />,
    );

    const [[first], [second]] = useObjectOutput.mock.calls;
    expect(second.types).toBe(first.types);
  });

  test('reports a camera failure', async () => {
    const onError = jest.fn();
    await render(<ScannerView onScan={jest.fn()} onError={onError} />);

    Camera.mock.lastCall[0].onError(new Error('session failed'));

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

test('DatePickerView reports the picked wall-clock date', async () => {
  const onChange = jest.fn();
  await render(
    <DatePickerView
      accessibilityLabel="From"
      colorScheme="dark"
      locale="uk"
      mode="date"
      onChange={onChange}
      value={new Date(0)}
    />,
  );

  await fireEvent(screen.getByLabelText('From'), 'change', {
    nativeEvent: { timestamp: 86_400_000 },
  });

  expect(onChange.mock.calls).toEqual([[new Date(1970, 0, 2)]]);
});
