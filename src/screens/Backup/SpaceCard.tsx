import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ProgressBar, Row } from '@/components';
import { space as gaps } from '@/constants/theme';
import type { SpaceUse } from '@/services/backup';
import { formatBytes } from '@/utils/format';

const PARTS = ['videos', 'exports', 'tools', 'rest'] as const;
const LARGEST_SHOWN = 5;

function Amount({ label, bytes }: { label: string; bytes: number }) {
  return (
    <Row>
      <AppText variant="small" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="smallStrong" color="textSoft">
        {formatBytes(bytes)}
      </AppText>
    </Row>
  );
}

export function SpaceCard({ space: { total, free, parts, projects } }: { space: SpaceUse }) {
  const { t } = useTranslation();
  return (
    <Card>
      {PARTS.map((part) => (
        <View key={part} style={styles.part}>
          <Amount label={t(`backup.space.${part}`)} bytes={parts[part]} />
          <ProgressBar share={total && parts[part] / total} label={t(`backup.space.${part}`)} />
        </View>
      ))}
      {Number.isFinite(free) && <Amount label={t('backup.space.free')} bytes={free} />}
      {projects.length > 0 && (
        <AppText variant="label" color="textSoft">
          {t('backup.space.largest')}
        </AppText>
      )}
      {projects.slice(0, LARGEST_SHOWN).map(({ id, name, bytes }) => (
        <Amount key={id} label={name} bytes={bytes} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, part: { gap: gaps.xs } });
