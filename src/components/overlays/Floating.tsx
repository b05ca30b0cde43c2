import { Platform } from 'react-native';
import { openLayers } from '@/contexts/overlays';
import { useStore } from '@/hooks/useStore';
import { InOpenModal } from './Cover';
import { RootDialogs } from './RootDialogs';
import { Toasts } from './Toasts';

/**
 * Toasts and the root dialog, drawn in whichever layer is uppermost: a phone's modal covers its siblings.
 * The app's root has no layer id.
 */
export function Floating({ layerId }: { layerId?: string }) {
  if (useStore(openLayers, (ids) => ids.at(-1)) !== layerId) return null;
  return (
    <InOpenModal value={Platform.OS === 'ios' && layerId !== undefined}>
      <Toasts />
      <RootDialogs />
    </InOpenModal>
  );
}
