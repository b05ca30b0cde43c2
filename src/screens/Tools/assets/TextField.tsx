import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from '@/components/controls/Field';
import { describeError } from '@/i18n/i18n';
import { lengthError } from '@/services/assets';

/** Text past the limit is named, not cut off, so that a long paste loses nothing. */
export function TextField({ text, ...field }: FieldProps & { text: string }) {
  // The field keeps its own text: writing it back would end a keyboard's composition.
  const [initial] = useState(text);
  const error = lengthError(text);
  return (
    <Field
      multiline
      defaultValue={initial}
      error={error && describeError(error)}
      style={styles.input}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ input: { height: 132 } });
