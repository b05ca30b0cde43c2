import { useTranslation } from 'react-i18next';
import { type LanguageMode, languageModeSchema } from '@/captions/model';
import { Segmented } from '../controls/Segmented';

interface LanguageModePickerProps {
  label: string;
  value: LanguageMode;
  onChange: (value: LanguageMode) => void;
}

/** Sinhala, English or Mixed. */
export function LanguageModePicker(props: LanguageModePickerProps) {
  const { t } = useTranslation();
  const options = languageModeSchema.options.map((value) => ({
    value,
    label: t(`common.languages.${value}`),
  }));
  return <Segmented options={options} {...props} />;
}
