import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { colors, space } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import { dayOf, noonOf } from '@/utils/days';
import { AppText } from '../display/AppText';
import { Button } from './Button';
import { FieldFrame } from './Field';
import { Sheet } from '../overlays/Sheet';
import { Tappable } from './Tappable';

export interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange: (day: string) => void;
  error?: string;
}

/** Opens the system's calendar: Android's own dialog, and a sheet on iOS. */
export function DateField({ label, value, onChange, error }: DateFieldProps) {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const date = noonOf(value);
  const shown = date ? formatDate(date) : '';
  const picker = {
    mode: 'date',
    value: date ?? new Date(),
    onValueChange: (_event: unknown, picked: Date) => onChange(dayOf(picked)),
  } as const;
  const close = () => setSheetOpen(false);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setSheetOpen(true);
  }

  return (
    <>
      <Tappable label={`${label}, ${error ?? shown}`} onPress={open}>
        <FieldFrame label={label} icon="calendar-outline" error={error}>
          <AppText style={{ paddingVertical: space.lg }}>{shown}</AppText>
        </FieldFrame>
      </Tappable>
      <Sheet
        visible={sheetOpen}
        title={label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
