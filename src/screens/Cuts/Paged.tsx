import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';

const PAGE = 30;

/** A list inside a sheet, which scrolls by itself and so cannot hold a recycling list. */
export function Paged<T>({ items, render }: { items: readonly T[]; render: (item: T) => ReactNode }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {items.slice(0, shown).map(render)}
      {items.length > shown && (
        <Button
          compact
          variant="plain"
          label={t('cuts.more', { n: items.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
