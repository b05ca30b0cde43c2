import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { graphics } from '@/rendering/graphics';
import { makeAsset } from '@/services/assets';
import type { Photo } from '@/services/images';
import { media } from '@/services/media';
import { clipOf, clipSize } from '@/services/parallax';
import { PhotoField } from './assets/PhotoField';
import { ToolScreen } from './assets/ToolScreen';
import { useTool } from './assets/useTool';

export function ParallaxScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const tool = useTool('parallax');
  const [photo, setPhoto] = useState<Photo>();

  function choose(picked: Photo) {
    // A photo that could make no clip is refused as it is picked.
    clipSize(picked);
    setPhoto(picked);
    tool.clearError();
  }

  return (
    <ToolScreen
      tool={tool}
      title={t('home.tools.parallax.title')}
      badge={<Badge tone="ai" label={t('common.beta')} />}
      sends="photo"
      make={{
        label: t('tools.parallax.make'),
        disabled: !photo,
        onPress: () =>
          photo && tool.run(() => makeAsset(workspace, 'parallax', clipOf(photo, graphics, media))),
      }}
    >
      <AppText variant="small" color="textSoft">
        {t('tools.parallax.intro')}
      </AppText>
      <PhotoField photo={photo} onChange={choose} />
    </ToolScreen>
  );
}
