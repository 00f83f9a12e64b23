import DateTimePicker from '@react-native-community/datetimepicker';

// Hermes applies today's offset to past dates while iOS applies the historical
// one, so dates cross the boundary as wall-clock fields in UTC.
function toPickerDate(date) {
  return date && new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
}

function fromPickerDate(date) {
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
  );
}

/** @param {import('./interfaces').DatePickerProps} props */
export function DatePickerView({
  colorScheme,
  onChange,
  value,
  minimumDate,
  maximumDate,
  ...pickerProps
}) {
  return (
    <DateTimePicker
      {...pickerProps}
      timeZoneName="UTC"
      value={toPickerDate(value)}
      minimumDate={toPickerDate(minimumDate)}
      maximumDate={toPickerDate(maximumDate)}
      display="compact"
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
      themeVariant={colorScheme}
    />
  );
}
