import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pace } from '@/captions/speaking/pace';
import { AppText, Badge, Button, Card, EmptyState, Pending, Row, Sheet, Tappable } from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useLoaded } from '@/hooks/useLoaded';
import { useToast } from '@/hooks/useToast';
import { formatMoment } from '@/i18n/dates';
import {
  clock,
  type Draft,
  fitOf,
  libraryOf,
  sameDraft,
  type ScriptSession,
  spokenText,
  type Version,
} from '@/services/scripts';

interface VersionCardProps {
  version: Version;
  pace: Pace;
  /** Absent where the version is the same as the present text. */
  onRestore?: () => void;
}

function VersionCard({ version: { reason, at, draft }, pace, onRestore }: VersionCardProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const text = spokenText(draft);
  return (
    <Card testID="script-version" style={styles.card}>
      <Row>
        <View style={styles.words}>
          <AppText variant="smallStrong">{t(`scripts.versions.reasons.${reason}`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {`${formatMoment(at)} · ${clock(fitOf(draft, pace).totalMs)}`}
          </AppText>
        </View>
        {onRestore ? (
          <Button compact variant="secondary" label={t('scripts.versions.restore')} onPress={onRestore} />
        ) : (
          <Badge label={t('scripts.versions.current')} />
        )}
      </Row>
      <Tappable label={t('scripts.versions.read')} aria-expanded={open} onPress={() => setOpen(!open)}>
        <AppText variant="small" color="textSoft" numberOfLines={open ? undefined : 3}>
          {open ? text : text.slice(0, 400).replace(/\n+/g, ' ')}
        </AppText>
      </Tappable>
    </Card>
  );
}

interface VersionsSheetProps {
  session: ScriptSession;
  draft: Draft;
  pace: Pace;
  onClose: () => void;
}

export function VersionsSheet({ session, draft, pace, onClose }: VersionsSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const library = libraryOf(useWorkspace());
  const { value: versions, error } = useLoaded(
    useCallback(() => library.readVersions(session.id), [library, session]),
  );
  const restore = useAction(async (version: Version) => {
    await session.restore(version.draft);
    onClose();
    toast.success(t('scripts.versions.restored'));
  });

  return (
    <Sheet title={t('scripts.versions.title')} onClose={onClose}>
      {!versions && <Pending error={error} />}
      {versions?.length === 0 && <EmptyState icon="time-outline" title={t('scripts.versions.none')} />}
      {[...(versions ?? [])].reverse().map((version) => (
        <VersionCard
          key={version.id}
          version={version}
          pace={pace}
          onRestore={sameDraft(version.draft, draft) ? undefined : () => restore.run(version)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  words: { flex: 1 },
});
