import { useTranslation } from 'react-i18next';
import { useKits } from '@/hooks/useKits';
import { ChipGroup } from '../controls/Chip';

interface KitChoiceProps {
  value: string | undefined;
  onChange: (kitId: string | undefined) => void;
}

/** One kit or none. It shows nothing until the user has a kit. */
export function KitChoice({ value, onChange }: KitChoiceProps) {
  const { t } = useTranslation();
  const kits = useKits();
  if (kits.length === 0) return null;
  return (
    <ChipGroup
      label={t('kits.choose')}
      options={[
        { value: undefined, label: t('kits.none') },
        ...kits.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={kits.find(({ id }) => id === value)?.id}
      onChange={onChange}
    />
  );
}
