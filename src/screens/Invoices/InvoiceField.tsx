import { useEffect, useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';
import { Field, type FieldProps } from '@/components/controls/Field';
import { GROWING, growingStyle } from '@/components/layout/growing';

/** "1," is on its way to "1,500", so a new error waits until typing pauses. */
export const PAUSE_MS = 700;

const KINDS = {
  name: { autoCapitalize: 'words' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  // A decimal pad has no percent sign.
  figureOrShare: {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
    autoCorrect: false,
  },
  text: { ...GROWING, style: growingStyle },
  // The decimal pad of iOS has no point in regions that write a comma.
  figure: {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad',
    autoCorrect: false,
  },
} satisfies Record<string, Partial<FieldProps>>;

/** What the form shows of one field. */
export interface FieldState {
  error?: string;
  /** The field takes the focus whenever this changes to a count above 0. */
  focusCount?: number;
}

type InvoiceFieldProps = FieldState & Omit<FieldProps, 'ref'> & { kind: keyof typeof KINDS; value: string };

export function InvoiceField({ kind, error, focusCount, ...field }: InvoiceFieldProps) {
  const input = useRef<TextInput>(null);
  const [paused, setPaused] = useState({ value: field.value, hadError: false });
  useEffect(() => {
    const timer = setTimeout(() => setPaused({ value: field.value, hadError: Boolean(error) }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [field.value, error]);
  useEffect(() => {
    if (focusCount) input.current?.focus();
  }, [focusCount]);
  const settled = paused.value === field.value || paused.hadError;
  return <Field {...KINDS[kind]} {...field} ref={input} error={settled ? error : undefined} />;
}
