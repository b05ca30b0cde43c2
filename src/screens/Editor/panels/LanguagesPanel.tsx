import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { ShowControls } from '@/components/captions/ShowControls';
import { space } from '@/constants/theme';
import { useEditor } from '../editor';

export function LanguagesPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, session } = useEditor();
  return (
    <>
      <ShowControls session={session} />
      <Button
        compact
        variant="secondary"
        icon="add"
        style={{ marginTop: space.xs }}
        label={t('tracks.add')}
        onPress={() => navigation.navigate('Languages', { projectId: project.id }, { pop: true })}
      />
    </>
  );
}
