import { NavigationContainerRefContext } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { i18n, messageFor } from '@/i18n/i18n';
import { type Burn, exportsOf, isUnderWay } from '@/services/exports';
import { haptic } from '@/services/haptics';
import { projectsOf } from '@/services/projects';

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

/** Exports outlive their screen and the app, so they are resumed and announced from here. */
export function ExportHost() {
  const workspace = useWorkspace();
  const { burns } = exportsOf(workspace);
  const navigation = useContext(NavigationContainerRefContext);
  const toast = useToast();

  useEffect(() => {
    function announce({ projectId, failure }: Burn) {
      const route = navigation?.getCurrentRoute() as
        { name: string; params?: { projectId?: string } } | undefined;
      const inView =
        route?.name === 'ExportBatch' || (route?.name === 'Export' && route.params?.projectId === projectId);
      if (inView) return haptic(failure ? 'error' : 'success');

      const name = projectsOf(workspace).records.get().items.get(projectId)?.name;
      const open = {
        label: i18n.t('exports.toast.open'),
        onPress: () => navigation?.navigate('Export', { projectId }),
      };
      if (!failure) toast.success(i18n.t('exports.toast.done', { name }), open);
      else
        toast.error(
          i18n.t('exports.toast.failed', { name, cause: messageFor(failure.code, failure.params) }),
          open,
        );
    }

    burns.resume();
    return burns.onResult(announce);
  }, [burns, navigation, toast, workspace]);

  return useStore(burns, ({ items }) => [...items.values()].some(isUnderWay)) ? <WhileBurning /> : null;
}
