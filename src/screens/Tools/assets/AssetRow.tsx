import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Icon, IconTile, Row } from '@/components';
import { radii, sizes, space } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import type { Asset } from '@/services/assets';
import { formatDuration } from '@/utils/format';
import { useAssetFile } from './useAsset';
import { voiceLabel } from './voiceLabel';

const ICONS = { voiceover: 'mic', image: 'image', parallax: 'cube' } as const;

export const AssetRow = memo(function AssetRow(props: { asset: Asset; onOpen: (id: string) => void }) {
  const { asset, onOpen } = props;
  const { t } = useTranslation();
  const { value: file } = useAssetFile(asset);
  const facts = [
    formatDate(asset.createdAt),
    asset.durationMs && formatDuration(asset.durationMs),
    voiceLabel(asset),
  ];
  return (
    <Card testID="asset" label={asset.input} onPress={() => onOpen(asset.id)} style={styles.card}>
      {asset.kind === 'image' && file ? (
        <Image source={{ uri: file.uri }} resizeMethod="resize" style={styles.thumbnail} />
      ) : (
        <IconTile name={ICONS[asset.kind]} tone="ai" size={sizes.control} />
      )}
      <View style={styles.words}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {asset.input}
        </AppText>
        <Row wrap>
          <AppText variant="caption" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          {asset.notes.includes('illustration') && <Badge tone="ai" label={t('tools.illustrationBadge')} />}
        </Row>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
  words: { flex: 1, gap: space.xs },
});
