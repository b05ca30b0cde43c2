import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LanguageMode } from '@/captions/model';
import { ListRow } from '@/components';
import { LanguageModePicker } from '@/components/projects/LanguageModePicker';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { settingsOf } from '@/services/settings';
import { GlossarySheet } from './GlossarySheet';
import { Section } from './Section';

export function CaptionsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = settingsOf(useWorkspace());
  const { defaultLanguage, glossary } = useStore(settings);
  const [glossaryOpen, setGlossaryOpen] = useState(false);
  const choose = useAction((mode: LanguageMode) =>
    settings.update((was) => ({ ...was, defaultLanguage: mode })),
  );

  return (
    <Section title={t('account.settings.captions')}>
      <ListRow
        icon="mic"
        label={t('account.settings.defaultLanguage')}
        description={t('account.settings.defaultLanguageText')}
      />
      <LanguageModePicker
        label={t('account.settings.defaultLanguage')}
        value={defaultLanguage}
        onChange={choose.run}
      />
      <ListRow
        icon="book"
        label={t('account.glossary.title')}
        description={
          glossary.length ? t('account.glossary.count', { n: glossary.length }) : t('account.glossary.none')
        }
        onPress={() => setGlossaryOpen(true)}
      />
      <ListRow
        icon="briefcase"
        label={t('kits.title')}
        description={t('kits.summary')}
        onPress={() => navigation.navigate('Kits')}
      />
      <ListRow
        icon="text"
        label={t('account.settings.fonts')}
        description={t('account.settings.fontsText')}
        onPress={() => navigation.navigate('Fonts')}
      />
      {glossaryOpen && <GlossarySheet onClose={() => setGlossaryOpen(false)} />}
    </Section>
  );
}
