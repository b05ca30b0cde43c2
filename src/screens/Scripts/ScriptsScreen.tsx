import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type TextInput, View } from 'react-native';
import {
  Button,
  EmptyState,
  Field,
  IconButton,
  NoKeyBanner,
  Notice,
  Pending,
  Screen,
  screenContent,
} from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { libraryOf, type ScriptSummary, searchOf } from '@/services/scripts';
import { ScriptCard } from './ScriptCard';
import { usePace } from './useScript';

/** The last results stay in view while the next are found. */
function useMatches(scripts: ScriptSummary[], query: string): ScriptSummary[] {
  const search = searchOf(useWorkspace());
  const [matches, setMatches] = useState<ScriptSummary[]>();
  useEffect(() => {
    let current = true;
    void (query ? search(scripts, query) : Promise.resolve(undefined)).then(
      (found) => current && setMatches(found),
    );
    return () => {
      current = false;
    };
  }, [search, scripts, query]);
  return (query && matches) || scripts;
}

export function ScriptsScreen({ navigation }: ScreenProps<'Scripts'>) {
  const { t } = useTranslation();
  const library = libraryOf(useWorkspace());
  const { loaded, items, damaged } = useStore(library.summaries);
  const relist = useAction(() => library.relist());
  const pace = usePace();
  const [query, setQuery] = useState('');
  const searchField = useRef<TextInput>(null);
  const scripts = useMemo(
    () => [...items.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
    [items],
  );
  const shown = useMatches(scripts, query.trim());

  function clearSearch() {
    searchField.current?.clear();
    setQuery('');
  }

  const empty = items.size ? (
    <EmptyState icon="search" title={t('scripts.library.noMatch')} text={t('scripts.library.noMatchText')} />
  ) : (
    <EmptyState
      icon="sparkles"
      tone="ai"
      title={t('scripts.library.emptyTitle')}
      text={t('scripts.library.emptyText')}
    />
  );

  return (
    <Screen
      title={t('scripts.title')}
      layout="fill"
      actions={
        <IconButton
          icon="person-circle-outline"
          label={t('scripts.voice.title')}
          onPress={() => navigation.navigate('ScriptVoice')}
        />
      }
      footer={
        <Button
          variant="ai"
          icon="sparkles"
          label={t('scripts.library.new')}
          onPress={() => navigation.navigate('ScriptBrief')}
        />
      }
    >
      <View style={styles.top}>
        <NoKeyBanner />
        {damaged.length > 0 && (
          <Notice
            tone="warning"
            text={t('scripts.library.damaged', { n: damaged.length })}
            action={{ label: t('home.damaged.recover'), onPress: relist.run }}
          />
        )}
        {(items.size > 0 || query !== '') && (
          <Field
            ref={searchField}
            compact
            hideLabel
            icon="search"
            label={t('scripts.library.search')}
            placeholder={t('scripts.library.search')}
            returnKeyType="search"
            onChangeText={setQuery}
            trailing={
              query ? (
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t('scripts.library.clear')}
                  onPress={clearSearch}
                />
              ) : null
            }
          />
        )}
      </View>
      <FlatList
        data={shown}
        keyExtractor={(script) => script.id}
        renderItem={({ item }) => <ScriptCard script={item} pace={pace} />}
        ListEmptyComponent={loaded ? empty : <Pending />}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter, paddingVertical: space.xs, gap: space.md },
  list: { ...screenContent, gap: space.md },
});
