import { NavigationContainerRefContext } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { describeError, i18n } from '@/i18n/i18n';
import { type Burn, isUnderWay } from '@/services/exports/burnQueue';
import { exportsOf } from '@/services/exports/exports';
import { haptic } from '@/services/haptics';
import { projectsOf } from '@/services/projects/projects';

/** Keeps the screen on, and has a browser ask before its tab is closed. */
function WhileBurning() {
  useKeepAwake('export', { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, []);
  return null;
}

/** Exports outlive their screen, so their results are announced from here. */
export function ExportHost() {
  const workspace = useWorkspace();
  const { burns } = exportsOf(workspace);
  const navigation = useContext(NavigationContainerRefContext);
  const toast = useToast();

  useEffect(() => {
    function announce(burn: Extract<Burn, { state: 'done' | 'failed' }>) {
      const { projectId } = burn;
      const route = navigation?.getCurrentRoute() as
        { name: string; params?: { projectId?: string } } | undefined;
      const inView =
        route?.name === 'ExportBatch' || (route?.name === 'Export' && route.params?.projectId === projectId);
      if (inView) return haptic(burn.state === 'done' ? 'success' : 'error');

      const name = projectsOf(workspace).records.get().items.get(projectId)?.name;
      const open = {
        label: i18n.t('exports.toast.open'),
        onPress: () => navigation?.navigate('Export', { projectId }),
      };
      if (burn.state === 'done') toast.success(i18n.t('exports.toast.done', { name }), open);
      else toast.error(i18n.t('exports.toast.failed', { name, cause: describeError(burn.error) }), open);
    }

    let before = burns.get();
    return burns.subscribe(() => {
      const changed = [...burns.get().values()].filter((burn) => burn !== before.get(burn.projectId));
      before = burns.get();
      for (const burn of changed) if (!isUnderWay(burn)) announce(burn);
    });
  }, [burns, navigation, toast, workspace]);

  return useStore(burns, (all) => [...all.values()].some(isUnderWay)) ? <WhileBurning /> : null;
}
