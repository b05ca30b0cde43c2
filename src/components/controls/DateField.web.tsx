import { type CSSProperties, useState } from 'react';
import { colors, sizes } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './Field';

const { fontFamily, fontSize } = textStyle('body', false);
const STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.control - 3,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
  fontFamily,
  fontSize,
};

export function DateField({ label, value, onChange, error }: DateFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} focused={focused}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={STYLE}
      />
    </FieldFrame>
  );
}
