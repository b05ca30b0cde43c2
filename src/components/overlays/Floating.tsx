import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/constants/theme';
import { openLayers, screensInFront } from '@/contexts/overlays';
import { useStore } from '@/hooks/useStore';
import { InOpenModal } from './Cover';
import { RootDialogs } from './RootDialogs';
import { Toasts } from './Toasts';

/**
 * Toasts and the root dialog, drawn in whichever layer is uppermost: a phone's modal covers its siblings.
 * The app's root has no layer id, and leaves its toasts to the screen in front.
 */
export function Floating({ layerId }: { layerId?: string }) {
  const { top } = useSafeAreaInsets();
  const onScreen = useStore(screensInFront, Boolean);
  if (useStore(openLayers, (ids) => ids.at(-1)) !== layerId) return null;
  return (
    <InOpenModal value={Platform.OS === 'ios' && layerId !== undefined}>
      {layerId !== undefined ? (
        <Toasts place={{ top: top + space.sm }} />
      ) : (
        !onScreen && <Toasts place={{ top: top + sizes.control }} />
      )}
      <RootDialogs />
    </InOpenModal>
  );
}
