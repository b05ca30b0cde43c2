import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fontLicence } from '@/assets/fonts';
import { FALLBACK_FONT_IDS, isBundledFontId, SPARE_FONTS, type BundledFontId } from '@/captions/styles/fonts';
import { AppText, Button, Card, IconButton, Screen, SectionTitle, Sheet } from '@/components';
import { AddFontButton } from '@/components/captions/AddFontButton';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useStore } from '@/hooks/useStore';
import { fontsOf, type ListedFont } from '@/services/fonts';
import { FontRow } from './FontRow';

/** The licences are wrapped for a terminal, which looks ragged on a phone. */
const unwrapped = (text: string) =>
  text
    .replace(/\r/g, '')
    .replace(/-{5,}/g, '')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/([a-z,;]) ?\n(?=\S)/g, '$1 ');

export function FontsScreen() {
  const { t } = useTranslation();
  const library = fontsOf(useWorkspace());
  const { fonts, loaded } = useStore(library);
  const confirm = useConfirm();
  const [licensed, setLicensed] = useState<{ id: BundledFontId; name: string }>();

  const remove = useAction(async ({ id, name, script }: ListedFont) => {
    const sure = await confirm({
      title: t('fonts.removeTitle', { name }),
      text: t('fonts.removeText', { fallback: library.familyOf(FALLBACK_FONT_IDS[script]) }),
      confirmLabel: t('fonts.removeConfirm'),
      destructive: true,
    });
    if (sure) await library.remove(id);
  });

  const licenceButton = (id: BundledFontId, name: string) => (
    <IconButton
      icon="information-circle-outline"
      color="textMuted"
      label={t('fonts.licence', { name })}
      onPress={() => setLicensed({ id, name })}
    />
  );
  const row = (font: ListedFont) => (
    <FontRow key={font.id} font={font}>
      {isBundledFontId(font.id) ? (
        licenceButton(font.id, font.name)
      ) : (
        <IconButton
          icon="trash-outline"
          color="dangerText"
          label={t('fonts.remove', { name: font.name })}
          onPress={() => remove.run(font)}
        />
      )}
    </FontRow>
  );

  const own = fonts.filter((font) => font.userAdded);

  return (
    <Screen
      title={t('fonts.title')}
      footer={
        <>
          <AddFontButton script="sinhala" variant="secondary" />
          <AddFontButton />
        </>
      }
    >
      <SectionTitle>{t('fonts.yours')}</SectionTitle>
      <Card>
        {own.map(row)}
        {own.length === 0 && (
          <AppText variant="small" color="textMuted">
            {loaded ? t('fonts.noneYet') : t('common.loading')}
          </AppText>
        )}
      </Card>
      <SectionTitle>{t('fonts.scripts.sinhala')}</SectionTitle>
      <Card>{fonts.filter((font) => font.script === 'sinhala' && !font.userAdded).map(row)}</Card>
      <SectionTitle>{t('fonts.scripts.latin')}</SectionTitle>
      <Card>{fonts.filter((font) => font.script === 'latin' && !font.userAdded).map(row)}</Card>
      <AppText variant="small" color="textMuted">
        {t('fonts.credits')}
      </AppText>
      {Object.values(SPARE_FONTS).map(({ id, family: name }) => (
        <Button
          key={id}
          compact
          variant="plain"
          label={t('fonts.licence', { name })}
          onPress={() => setLicensed({ id, name })}
        />
      ))}
      {licensed && (
        <Sheet title={t('fonts.licence', { name: licensed.name })} onClose={() => setLicensed(undefined)}>
          <AppText variant="small" color="textSoft" selectable>
            {unwrapped(fontLicence(licensed.id))}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
