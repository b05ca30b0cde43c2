import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { CaptionRenderer } from '@/rendering/types';
import { fontsOf } from '@/services/fonts';
import { picturesOf } from '@/services/pictures';
import { useStore } from './useStore';
import { useToast } from './useToast';

/**
 * A renderer with these fonts and pictures. While others load, the previous renderer stays, so that nothing
 * blinks; with `exact` there is none meanwhile.
 */
export function useCaptionRenderer(
  fontIds: readonly string[],
  imageIds: readonly string[] = [],
  { exact = false } = {},
): CaptionRenderer | undefined {
  const workspace = useWorkspace();
  const library = fontsOf(workspace);
  const { items: pictures } = useStore(picturesOf(workspace));
  const { fonts } = useStore(library);
  const { failure } = useToast();
  const [held, setHeld] = useState<{ renderer: CaptionRenderer; wanted: string }>();
  const wanted = JSON.stringify([fontIds, imageIds.filter((id) => pictures.has(id))]);

  useEffect(() => {
    let current = true;
    library.rendererWith(...(JSON.parse(wanted) as [string[], string[]])).then(
      (renderer) => (current ? setHeld({ renderer, wanted }) : renderer.dispose()),
      (error: unknown) => current && failure(error),
    );
    return () => {
      current = false;
    };
  }, [library, wanted, fonts, failure]);

  useEffect(() => () => held?.renderer.dispose(), [held]);
  return exact && held?.wanted !== wanted ? undefined : held?.renderer;
}
