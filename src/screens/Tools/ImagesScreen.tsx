import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failedAs } from '@/api/google/errors';
import { AppText, ChipGroup, Pending, Segmented } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useKeptForm } from '@/hooks/useKeptForm';
import { graphics } from '@/rendering/graphics';
import { type Asset, assetsOf, makeAsset, type Maker } from '@/services/assets';
import {
  illustrationOf,
  imageFormOf,
  imageOf,
  type Photo,
  preparePhoto,
  rasterise,
  SHAPE_NAMES,
} from '@/services/images';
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
  /** The field keeps its own text, so emptying it takes a new one. */
  const [emptied, setEmptied] = useState(0);
  const edit = useAction(async (asset: Asset) => {
    setPhoto(preparePhoto(graphics, { name: asset.input, bytes: await assetsOf(workspace).read(asset) }));
    setMode('edit');
    // The words that made this image describe no change to it.
    if (form?.value.prompt.trim().replace(/\s+/g, ' ').startsWith(asset.input)) {
      form.change({ prompt: '' });
      setEmptied(emptied + 1);
    }
    tool.clearError();
    tool.open(undefined);
  });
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
      onEdit={edit.run}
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
        key={emptied}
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
