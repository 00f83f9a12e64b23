import { format, isValid, parse } from 'date-fns';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePickerView({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  locale,
  colorScheme,
  accentColor,
  accessibilityLabel,
}) {
  const inputFormat = INPUT_FORMATS[mode];

  function handleChange({ target }) {
    const nextValue = parse(target.value, inputFormat, value);
    if (isValid(nextValue) && target.validity.valid) {
      onChange(nextValue);
    }
  }

  return (
    <input
      className="date-picker"
      type={mode}
      lang={locale}
      aria-label={accessibilityLabel}
      value={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={handleChange}
      style={{ colorScheme, accentColor }}
    />
  );
}
