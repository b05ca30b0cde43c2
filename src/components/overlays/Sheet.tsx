import { useEffect, useId } from 'react';
import { openLayers, rootDialog } from '@/contexts/overlays';
import { useStore } from '@/hooks/useStore';
import { Floating } from './Floating';
import { Surface, type SurfaceProps } from './Surface';

function Layer(props: SurfaceProps & { shape: 'sheet' | 'dialog' }) {
  const id = useId();
  useEffect(() => {
    openLayers.set([...openLayers.get(), id]);
    return () => openLayers.set(openLayers.get().filter((other) => other !== id));
  }, [id]);
  const underLayer = useStore(openLayers, (ids) => ids.includes(id) && ids.at(-1) !== id);
  const underDialog = useStore(rootDialog, Boolean);
  return <Surface {...props} covered={underLayer || underDialog} above={<Floating layerId={id} />} />;
}

type LayerProps = SurfaceProps & { visible?: boolean };

/** Rises from the bottom. Its content is mounted only while it is visible. */
export const Sheet = ({ visible = true, ...props }: LayerProps) =>
  visible ? <Layer shape="sheet" {...props} /> : null;

/** Sits in the middle. For a yes-or-no question, `useConfirm` is shorter. */
export const Dialog = ({ visible = true, ...props }: LayerProps) =>
  visible ? <Layer shape="dialog" {...props} /> : null;
