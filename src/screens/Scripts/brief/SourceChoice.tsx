import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Chip, Icon, IconButton, ListRow, Row, Sheet } from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useAgreeToSendText } from '@/hooks/useAgreeToSendText';
import { useStore } from '@/hooks/useStore';
import { formatDate } from '@/i18n/dates';
import { projectsOf } from '@/services/projects';
import { type Brief, ownTranscripts, readSource } from '@/services/scripts';
import type { Project } from '@/types/project';
import { formatDuration } from '@/utils/format';

interface SourceChoiceProps {
  source: Brief['source'];
  onChange: (source: Brief['source']) => void;
}

/** Offers the user's transcripts as material. It shows nothing until they have one. */
export function SourceChoice({ source, onChange }: SourceChoiceProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const agree = useAgreeToSendText();
  const projects = ownTranscripts(useStore(projectsOf(workspace).records).items.values());
  const [choosing, setChoosing] = useState(false);

  const choose = useAction(async (project: Project) => {
    const chosen = await readSource(workspace, project);
    const agreed = await agree(project);
    setChoosing(false);
    if (agreed) onChange(chosen);
  });

  if (source) {
    return (
      <Card selected style={styles.source}>
        <Icon name="document-text" color="accentBright" />
        <View style={styles.words}>
          <AppText variant="smallStrong" numberOfLines={1}>
            {t('scripts.source.from', { name: source.name })}
          </AppText>
          <AppText variant="caption" color="textSoft" numberOfLines={1}>
            {source.text.slice(0, 200)}
          </AppText>
        </View>
        <IconButton icon="close" label={t('scripts.source.remove')} onPress={() => onChange(null)} />
      </Card>
    );
  }
  if (projects.length === 0) return null;
  return (
    <Row>
      <Chip
        icon="document-text-outline"
        label={t('scripts.source.start')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('scripts.source.title')} onClose={() => setChoosing(false)}>
          {projects.map((project) => (
            <ListRow
              key={project.id}
              icon="film-outline"
              label={project.name}
              description={`${formatDuration(project.video.durationMs)} · ${formatDate(project.createdAt)}`}
              onPress={() => choose.run(project)}
            />
          ))}
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, paddingRight: space.xs },
  words: { flex: 1 },
});
