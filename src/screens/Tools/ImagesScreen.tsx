import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failedAs } from '@/api/google/errors';
import { AppText, ChipGroup, Pending, Segmented } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useKeptForm } from '@/hooks/useKeptForm';
import { graphics } from '@/rendering/graphics';
import { makeAsset } from '@/services/assets/jobs';
import type { Maker } from '@/services/assets/model';
import { imageOf } from '@/services/images/generate';
import { illustrationOf } from '@/services/images/illustrate';
import type { Photo } from '@/services/images/photo';
import { rasterise } from '@/services/images/rasterise';
import { imageFormOf, SHAPE_NAMES } from '@/services/images/request';
import { PhotoField } from './assets/PhotoField';
import { TextField } from './assets/TextField';
import { ToolScreen } from './assets/ToolScreen';
import { useTool } from './assets/useTool';

const MODES = ['new', 'edit'] as const;

export function ImagesScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const form = useKeptForm(imageFormOf(workspace));
  const tool = useTool('image');
  const [mode, setMode] = useState<(typeof MODES)[number]>('new');
  const [photo, setPhoto] = useState<Photo>();
  const [illustrating, setIllustrating] = useState(false);
  if (!form) return <Pending />;
  const { value: request, change } = form;
  const editing = mode === 'edit';

  function start(illustration: boolean, make: Maker) {
    setIllustrating(illustration);
    tool.run(() => makeAsset(workspace, 'image', make));
  }
  const offer = {
    text: t(`tools.images.offer.${mode}`),
    action: {
      label: t('tools.images.illustrate'),
      onPress: () => start(true, illustrationOf(request, rasterise)),
    },
  };

  return (
    <ToolScreen
      tool={tool}
      title={t('home.tools.images.title')}
      sends={editing ? 'both' : 'text'}
      make={{
        label: t(`tools.images.make.${mode}`),
        disabled: editing && !photo,
        onPress: () => start(false, imageOf(request, graphics.Skia, editing ? photo : undefined)),
      }}
      remedy={
        illustrating
          ? { ...offer, text: '' }
          : failedAs(tool.error, ['needsBilling', 'noModel'])
            ? offer
            : undefined
      }
    >
      <Segmented
        label={t('tools.images.mode')}
        options={MODES.map((value) => ({ value, label: t(`tools.images.${value}`) }))}
        value={mode}
        onChange={(next) => {
          setMode(next);
          tool.clearError();
        }}
      />
      {editing && <PhotoField photo={photo} onChange={setPhoto} />}
      <TextField
        label={t(`tools.images.prompt.${mode}`)}
        placeholder={t(`tools.images.placeholder.${mode}`)}
        text={request.prompt}
        onChangeText={(prompt) => {
          change({ prompt });
          tool.clearError();
        }}
      />
      {!editing && (
        <ChipGroup
          tone="ai"
          label={t('tools.images.shape')}
          options={SHAPE_NAMES.map((value) => ({ value, label: value }))}
          value={request.shape}
          onChange={(shape) => change({ shape })}
        />
      )}
      <AppText variant="small" color="textSoft">
        {t('tools.images.billing')}
      </AppText>
    </ToolScreen>
  );
}
