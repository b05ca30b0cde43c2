import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { CaptionRenderer } from '@/rendering/types';
import { fontsOf } from '@/services/fonts/fonts';
import { useStore } from './useStore';
import { useToast } from './useToast';

/** A renderer with these fonts. While other fonts load, the previous renderer stays, so that nothing blinks. */
export function useCaptionRenderer(fontIds: readonly string[]): CaptionRenderer | undefined {
  const library = fontsOf(useWorkspace());
  const { fonts } = useStore(library);
  const { failure } = useToast();
  const [renderer, setRenderer] = useState<CaptionRenderer>();
  const wanted = fontIds.join(' ');

  useEffect(() => {
    let current = true;
    library.rendererWith(wanted.split(' ')).then(
      (loaded) => (current ? setRenderer(loaded) : loaded.dispose()),
      (error: unknown) => current && failure(error),
    );
    return () => {
      current = false;
    };
  }, [library, wanted, fonts, failure]);

  useEffect(() => () => renderer?.dispose(), [renderer]);
  return renderer;
}
