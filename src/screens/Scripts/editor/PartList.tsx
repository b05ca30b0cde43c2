import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pace } from '@/captions/speaking/pace';
import { AppText, Button, Icon, Tappable } from '@/components';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import {
  addBeat,
  type Draft,
  hookOf,
  partName,
  type ScriptSession,
  spanLabel,
  timeParts,
} from '@/services/scripts';
import type { TaskStatus } from '@/services/tasks';
import type { OpenSheet } from './openSheet';
import { PartCard } from './PartCard';

interface PartListProps {
  session: ScriptSession;
  draft: Draft;
  pace: Pace;
  work?: TaskStatus;
  onOpen: (sheet: OpenSheet) => void;
}

function OtherHooks({ session, draft }: Pick<PartListProps, 'session' | 'draft'>) {
  const { t } = useTranslation();
  if (draft.hooks.length < 2) return null;
  return (
    <View style={styles.hooks}>
      <AppText variant="caption" color="textMuted">
        {t('scripts.editor.otherHooks')}
      </AppText>
      {draft.hooks.map(
        (hook, chosenHook) =>
          hook !== hookOf(draft) && (
            <Tappable
              key={hook.id}
              label={t('scripts.editor.useHook', { text: hook.spoken })}
              onPress={() => session.edit((now) => ({ ...now, chosenHook }))}
              style={styles.hook}
            >
              <AppText variant="small" color="textSoft" style={styles.hookText}>
                {hook.spoken}
              </AppText>
              <Icon name="swap-vertical" size={18} color="accentBright" />
            </Tappable>
          ),
      )}
    </View>
  );
}

export function PartList({ session, draft, pace, work, onOpen }: PartListProps) {
  const { t } = useTranslation();
  const { newId } = useWorkspace();
  const parts = timeParts(draft, pace);
  return parts.map((timed, index) => {
    const { part } = timed;
    const isEnding = part === draft.ending;
    return (
      <Fragment key={part.id}>
        {isEnding && (
          <Button
            compact
            variant="plain"
            icon="add"
            label={t('scripts.editor.addBeat')}
            onPress={() => session.edit((now) => addBeat(now, newId()))}
            style={styles.add}
          />
        )}
        <PartCard
          session={session}
          part={part}
          name={partName(index, parts.length)}
          span={spanLabel(timed)}
          sinhala={draft.language !== 'english'}
          isBeat={index > 0 && !isEnding}
          rewriting={work && (work.stage === part.id ? 'this' : 'other')}
          onOpen={onOpen}
        />
        {index === 0 && <OtherHooks session={session} draft={draft} />}
      </Fragment>
    );
  });
}

const outlined = { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldBorder } as const;

const styles = StyleSheet.create({
  hooks: { gap: 6, paddingLeft: space.lg, paddingBottom: space.xs },
  hook: {
    ...outlined,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  hookText: { flex: 1 },
  add: outlined,
});
