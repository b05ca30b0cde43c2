import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isProStyle } from '@/captions/styles/pro';
import { AppText, Chip, NameModal } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { savedStylesOf } from '@/services/projects/savedStyles';
import { Strip } from '../controls';
import { ProjectPicker } from './pickerSections';
import { useStyling } from './useStyling';

export function SavedSection() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const saved = savedStylesOf(workspace);
  const { items } = useStore(saved);
  const { style, isPro, adopt, patch } = useStyling();
  const [naming, setNaming] = useState(false);
  const inUse = items.get(style.id);

  const options = useMemo(
    () =>
      [...items.values()]
        .sort((a, b) => a.name.localeCompare(b.name))
        .map((each) => ({ id: each.id, label: each.name, style: each, locked: !isPro && isProStyle(each) })),
    [items, isPro],
  );

  async function save(name: string) {
    const id = options.find(({ label }) => label === name)?.id ?? workspace.newId();
    await saved.put({ ...style, id, name });
    patch({ id, name });
  }

  const remove = useAction(async () => {
    if (!inUse) return;
    await saved.remove(inUse.id);
    toast.info(t('editor.style.deleted', { name: inUse.name }), {
      label: t('common.undo'),
      onPress: () => void saved.put(inUse).catch(toast.failure),
    });
  });

  return (
    <>
      {options.length > 0 ? (
        <ProjectPicker
          options={options}
          selectedId={style.id}
          onSelect={(option) => adopt(option.label, option.style)}
        />
      ) : (
        <AppText variant="small" color="textSoft">
          {t('editor.style.noneSaved')}
        </AppText>
      )}
      <Strip>
        <Chip icon="bookmark" label={t('editor.style.save')} onPress={() => setNaming(true)} />
        {inUse && <Chip icon="trash" tone="danger" label={t('common.delete')} onPress={remove.run} />}
      </Strip>
      {naming && (
        <NameModal
          title={t('editor.style.save')}
          initial={inUse?.name ?? ''}
          onSave={save}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
