import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, EmptyState, NoKeyBanner, Notice, ProgressBar, Row, Screen } from '@/components';
import { colors, space } from '@/constants/theme';
import { useHasKey } from '@/hooks/useHasKey';
import { usePlan } from '@/hooks/usePlan';
import { describeError } from '@/i18n/i18n';
import { type Asset, needsPro } from '@/services/assets';
import { AssetList } from './AssetList';
import type { Tool } from './useTool';

interface ToolScreenProps {
  tool: Tool;
  title: string;
  /** What goes to Google. */
  sends: 'text' | 'photo' | 'both';
  make: { label: string; onPress: () => void; disabled?: boolean };
  /** What to do about the failure, if there is one. */
  remedy?: { text: string; action?: { label: string; onPress: () => void } };
  /** Beside the title. */
  badge?: ReactNode;
  /** Takes a result back into the form. */
  onEdit?: (asset: Asset) => void;
  children: ReactNode;
}

/** A tool's form above its list. Without Pro the form gives way, but what was made stays within reach. */
export function ToolScreen({ tool, title, sends, make, remedy, badge, onEdit, children }: ToolScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasKey = useHasKey();
  const locked = !usePlan().isPro && needsPro(tool.kind);

  const footer =
    tool.share === undefined ? (
      <View style={styles.stack}>
        {tool.error !== undefined && (
          <Notice
            tone="danger"
            text={[describeError(tool.error), remedy?.text].join(' ').trim()}
            action={remedy?.action}
          />
        )}
        <AppText variant="caption" color="textSoft" center>
          {t(`tools.sends.${sends}`)}
        </AppText>
        <Button {...make} variant="ai" icon="sparkles" disabled={make.disabled || !hasKey} />
      </View>
    ) : (
      <Working label={t(`tools.working.${tool.kind}`)} share={tool.share} onCancel={tool.cancel} />
    );

  return (
    <Screen title={title} actions={badge} footer={locked ? undefined : footer}>
      {locked ? (
        <EmptyState icon="lock-closed" tone="pro" title={t('home.tools.needsPro')}>
          <Button
            variant="pro"
            label={t('tools.seePro')}
            onPress={() => navigation.navigate('Paywall', { reason: 'home.tools.needsPro' })}
          />
        </EmptyState>
      ) : (
        <>
          <NoKeyBanner />
          {children}
          <AppText variant="caption" color="textMuted">
            {sends !== 'text' && `${t('tools.photo.copy')} `}
            {t('tools.freeKeyTerms')}
          </AppText>
        </>
      )}
      <AssetList tool={tool} hideIfEmpty={locked} onEdit={locked ? undefined : onEdit} />
    </Screen>
  );
}

function Working({ label, share, onCancel }: { label: string; share: number; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Row gap={space.md}>
      <ActivityIndicator color={colors.violetText} aria-hidden />
      <View style={[styles.stack, styles.fill]}>
        <AppText variant="smallStrong" aria-live="polite">
          {label}
        </AppText>
        {share > 0 && <ProgressBar share={share} label={label} tone="ai" />}
      </View>
      <Button compact variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm }, fill: { flex: 1 } });
