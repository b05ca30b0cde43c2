import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, SectionTitle } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { type Asset, assetsOf } from '@/services/assets';
import { AssetRow } from './AssetRow';
import { AssetSheet } from './AssetSheet';
import { useRemoval } from './useAsset';
import type { Tool } from './useTool';

const PAGE = 20;

interface AssetListProps {
  tool: Tool;
  hideIfEmpty: boolean;
  onEdit?: (asset: Asset) => void;
}

/** What one tool has made, newest first. */
export function AssetList({ tool, hideIfEmpty, onEdit }: AssetListProps) {
  const { t } = useTranslation();
  const { loaded, items, damaged } = useStore(assetsOf(useWorkspace()).records);
  const [shown, setShown] = useState(PAGE);
  const remove = useRemoval();
  const assets = [...items.values()]
    .filter(({ kind }) => kind === tool.kind)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const opened = assets.find(({ id }) => id === tool.openId);
  if (!loaded || (hideIfEmpty && !assets.length)) return null;

  return (
    <>
      <SectionTitle>{t(`tools.list.${tool.kind}`)}</SectionTitle>
      {damaged.length > 0 && (
        <Notice
          tone="warning"
          text={t('tools.list.damaged', { n: damaged.length })}
          action={{ label: t('common.delete'), onPress: () => remove(damaged) }}
        />
      )}
      {!assets.length && (
        <AppText variant="small" color="textSoft">
          {t('tools.list.empty')}
        </AppText>
      )}
      {assets.slice(0, shown).map((asset) => (
        <AssetRow key={asset.id} asset={asset} onOpen={tool.open} />
      ))}
      {assets.length > shown && (
        <Button variant="plain" label={t('tools.list.more')} onPress={() => setShown(shown + PAGE)} />
      )}
      {opened && (
        <AssetSheet key={opened.id} asset={opened} onEdit={onEdit} onClose={() => tool.open(undefined)} />
      )}
    </>
  );
}
