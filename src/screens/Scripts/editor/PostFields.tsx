import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Field } from '@/components';
import { textStyle } from '@/constants/typography';
import { type Draft, postText, type ScriptSession } from '@/services/scripts';
import { GROWING, growingStyle } from '@/components/layout/growing';
import { PageText } from './PageText';
import { useCopy } from '@/hooks/useCopy';
import { useLiveText } from './useLiveText';

export function TitleField({ session, title }: { session: ScriptSession; title: string }) {
  const { t, i18n } = useTranslation();
  return (
    <PageText
      session={session}
      label={t('scripts.editor.postTitle')}
      placeholder={t('scripts.untitled')}
      value={title}
      put={(draft, text) => ({ ...draft, title: text })}
      submitBehavior="blurAndSubmit"
      style={[textStyle('heading', i18n.language === 'si'), { lineHeight: 30 }]}
    />
  );
}

interface PostProps {
  session: ScriptSession;
  draft: Draft;
}

function PostField({ session, draft, name }: PostProps & { name: 'description' | 'hashtags' }) {
  const { t } = useTranslation();
  const [key, text] = useLiveText(session, draft[name], (now, value) => ({ ...now, [name]: value }));
  return <Field key={key} label={t(`scripts.editor.${name}`)} {...GROWING} {...text} style={growingStyle} />;
}

export function PostCard(props: PostProps) {
  const { t } = useTranslation();
  const copy = useCopy();
  const text = postText(props.draft);
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="bodyStrong">
        {t('scripts.editor.post')}
      </AppText>
      <PostField {...props} name="description" />
      <PostField {...props} name="hashtags" />
      <Button
        compact
        variant="secondary"
        icon="copy-outline"
        label={t('scripts.editor.copyPost')}
        disabled={!text}
        onPress={() => copy(text)}
      />
    </Card>
  );
}
