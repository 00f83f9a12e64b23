import DateTimePicker from '@react-native-community/datetimepicker';

/** @param {import('./interfaces').DatePickerProps} props */
export function DatePickerView({ colorScheme, onChange, ...pickerProps }) {
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      onValueChange={(_event, value) => onChange(value)}
      themeVariant={colorScheme}
    />
  );
}
