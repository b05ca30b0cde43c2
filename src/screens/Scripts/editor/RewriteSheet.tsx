import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, Field, IconButton, NoKeyBanner, Row, Sheet } from '@/components';
import { useHasKey } from '@/hooks/useHasKey';
import { describeError } from '@/i18n/i18n';
import {
  type Change,
  lengthProblem,
  SCRIPT_LANGUAGES,
  SCRIPT_LIMITS,
  type ScriptLanguage,
} from '@/services/scripts';
import { growingStyle } from '@/components/layout/growing';
import type { RewritingControls } from './useRewriting';

const QUICK_CHANGES = [
  { kind: 'shorter', icon: 'contract-outline' },
  { kind: 'longer', icon: 'expand-outline' },
  { kind: 'simpler', icon: 'bulb-outline' },
  { kind: 'funnier', icon: 'happy-outline' },
] as const;

interface RewriteSheetProps {
  partId: string | null;
  title: string;
  language: ScriptLanguage;
  rewriting: RewritingControls;
  onClose: () => void;
}

export function RewriteSheet({ partId, title, language, rewriting, onClose }: RewriteSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = !useHasKey();
  const { instruction, setInstruction } = rewriting;
  const [initial] = useState(instruction);
  const problem = lengthProblem(instruction, SCRIPT_LIMITS.instruction);
  // The banner leads to Key setup, which this sheet would cover.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  function start(change: Change) {
    onClose();
    rewriting.start(partId, change);
  }

  // The sheet's footer is what stays in view above the keyboard.
  const ownInstruction = (
    <Field
      label={t('scripts.rewrite.own')}
      placeholder={t('scripts.rewrite.ownExample')}
      defaultValue={initial}
      onChangeText={setInstruction}
      error={problem && describeError(problem)}
      hint={t('scripts.rewrite.kept')}
      multiline
      style={[growingStyle, { maxHeight: 120 }]}
      trailing={
        <IconButton
          icon="send"
          color="violetText"
          label={t('scripts.rewrite.send')}
          disabled={disabled || !instruction.trim() || Boolean(problem)}
          onPress={() => start({ kind: 'own', instruction })}
        />
      }
    />
  );

  return (
    <Sheet title={title} onClose={onClose} footer={ownInstruction}>
      <NoKeyBanner />
      <Row wrap>
        {QUICK_CHANGES.map(({ kind, icon }) => (
          <Chip
            key={kind}
            tone="ai"
            icon={icon}
            label={t(`scripts.rewrite.${kind}`)}
            disabled={disabled}
            onPress={() => start({ kind })}
          />
        ))}
      </Row>
      <AppText variant="label" color="textSoft">
        {t('scripts.rewrite.language')}
      </AppText>
      <Row wrap>
        {SCRIPT_LANGUAGES.filter((other) => partId !== null || other !== language).map((other) => (
          <Chip
            key={other}
            label={t(`scripts.languages.${other}`)}
            disabled={disabled}
            onPress={() => start({ kind: 'language', language: other })}
          />
        ))}
      </Row>
    </Sheet>
  );
}
