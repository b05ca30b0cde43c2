import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useLoaded } from '@/hooks/useLoaded';
import { type Asset, assetsOf } from '@/services/assets';

export function useAssetFile(asset: Asset) {
  const assets = assetsOf(useWorkspace());
  return useLoaded(useCallback(() => assets.open(asset), [assets, asset]));
}

/** Deletes assets by id, after asking. */
export function useRemoval() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const assets = assetsOf(useWorkspace());
  return useAction(async (ids: readonly string[]) => {
    const title = t('tools.list.deleteTitle');
    const text = t('tools.list.deleteText');
    if (!(await confirm({ title, text, confirmLabel: t('common.delete'), destructive: true }))) return;
    for (const id of ids) await assets.remove(id);
  }).run;
}
