import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLook } from '@/captions/edits/look';
import { isProStyle } from '@/captions/styles/pro';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useKits, useProjectKit } from '@/hooks/useKits';
import { usePlan } from '@/hooks/usePlan';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { kitsOf, mayAddKit, withKit, withLookOf } from '@/services/kits';
import { type CaptionSession, projectsOf } from '@/services/projects';
import { Cancelled } from '@/utils/errors';
import { AppText } from '../display/AppText';
import { StylePicker } from '../captions/StylePicker';
import { Chip } from '../controls/Chip';
import { NameModal } from '../overlays/NameModal';
import { Row } from '../layout/Row';

/** Applies a brand kit to the open project, or saves its look as one. */
export function KitSection({ session }: { session: CaptionSession }) {
  const { t } = useTranslation();
  const [workspace, navigation, toast, confirm] = [useWorkspace(), useNavigation(), useToast(), useConfirm()];
  const [kits, projects] = [kitsOf(workspace), projectsOf(workspace)];
  const all = useKits();
  const inUse = useProjectKit(session.id);
  const video = useStore(projects.records, ({ items }) => items.get(session.id)?.video);
  const { isPro } = usePlan();
  const [naming, setNaming] = useState(false);
  const options = useMemo(
    () => all.map(({ id, name, style }) => ({ id, label: name, style, locked: !isPro && isProStyle(style) })),
    [all, isPro],
  );

  const apply = useAction(async (kitId: string) => {
    const kit = kits.find(kitId);
    if (!kit || !video) return;
    session.edit((captions) => withKit(captions, kit, video, inUse));
    await projects.update(session.id, { kitId });
  });

  async function save(name: string) {
    if (!video) return;
    const { captions } = session.get();
    const used = kits.named(name);
    if (used) {
      const question = { title: t('kits.replace.title', { name: used.name }), text: t('kits.replace.text') };
      // The name stays open to be changed.
      if (!(await confirm({ ...question, confirmLabel: t('kits.replace.confirm') }))) throw new Cancelled();
      await kits.change(used.id, (kit) => withLookOf(kit, captions, video));
    } else if (!mayAddKit(isPro, all.length)) {
      return navigation.navigate('Paywall', { reason: 'kits.needsPro' });
    }
    const kit = used ?? (await kits.add(name, { captions, video }));
    session.amend((now) =>
      changeLook(now, null, 'style', (style) => ({ ...style, id: kit.id, name: kit.name })),
    );
    await projects.update(session.id, { kitId: kit.id });
    toast.success(t('kits.saved', { name: kit.name }));
  }

  return (
    <>
      <Row wrap>
        <Chip icon="bookmark" label={t('kits.save')} onPress={() => setNaming(true)} />
        {all.length > 0 && (
          <Chip icon="briefcase" label={t('kits.manage')} onPress={() => navigation.navigate('Kits')} />
        )}
      </Row>
      {all.length > 0 ? (
        <StylePicker
          label={t('kits.title')}
          options={options}
          sample={t('kits.sample')}
          selectedId={inUse?.id ?? null}
          onSelect={({ id }) => apply.run(id)}
        />
      ) : (
        <AppText variant="small" color="textSoft">
          {t('kits.pitch')}
        </AppText>
      )}
      {naming && (
        <NameModal
          title={t('kits.save')}
          initial={(inUse ?? (isPro ? undefined : all[0]))?.name ?? ''}
          onSave={save}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
