import { useTranslation } from 'react-i18next';
import type { FontScript } from '@/captions/styles/fonts';
import { INPUT_LIMITS } from '@/config/limits';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { describeError } from '@/i18n/i18n';
import { fontsOf } from '@/services/fonts';
import { pickDocument } from '@/services/sharing';
import { Button, type ButtonProps } from '../controls/Button';
import { Notice } from '../display/Notice';

interface AddFontButtonProps extends Pick<ButtonProps, 'variant' | 'compact'> {
  /** English by default. */
  script?: FontScript;
  onAdded?: (fontId: string) => void;
}

/** Picks and adds a font. The cause of a refusal stays above the button. */
export function AddFontButton({ script = 'latin', onAdded, ...look }: AddFontButtonProps) {
  const { t } = useTranslation();
  const library = fontsOf(useWorkspace());
  const toast = useToast();
  const add = useAttempt(async () => {
    const file = await pickDocument({ extensions: ['ttf', 'otf'], maxBytes: INPUT_LIMITS.fontBytes });
    if (!file) return;
    const font = await library.add(file, script);
    toast.success(t('fonts.added', { name: font.name }));
    onAdded?.(font.id);
  });
  return (
    <>
      {add.error !== undefined && <Notice tone="danger" text={describeError(add.error)} />}
      <Button
        {...look}
        icon="add"
        label={t(script === 'latin' ? 'fonts.add' : 'fonts.addSinhala')}
        busy={add.busy}
        onPress={add.run}
      />
    </>
  );
}
