import type { TextInput } from 'react-native';
import type { DateFieldProps } from './DateField';
import { Field } from './Field';

/** React Native for Web passes no `type` to its input. */
function makeDateInput(field: TextInput | null) {
  const input = field as unknown as HTMLInputElement | null;
  if (!input) return;
  Object.assign(input, { type: 'date', max: '9999-12-31' });
  input.style.colorScheme = 'dark';
}

export function DateField({ onChange, ...field }: DateFieldProps) {
  return <Field {...field} ref={makeDateInput} onChangeText={onChange} />;
}
