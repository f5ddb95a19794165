import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Pulse } from '../../ui/Pulse';
import { Skeleton } from '../../ui/Skeleton';
import { CARD_PADDING, SCREEN_MARGIN } from '../../ui/theme/metrics';

function SkeletonLines({ widths, height }: { widths: `${number}%`[]; height?: number }): ReactNode {
  return (
    <Pulse style={styles.lines}>
      {widths.map((width) => (
        <Skeleton key={width} width={width} height={height} />
      ))}
    </Pulse>
  );
}

export function ActivitySkeleton(): ReactNode {
  const { t } = useTranslation();
  const tile = (
    <Card style={styles.tile}>
      <SkeletonLines widths={['40%', '70%']} height={18} />
    </Card>
  );
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Card>
        <SkeletonLines widths={['45%', '25%']} height={9} />
      </Card>
      <View style={styles.tiles}>
        {tile}
        {tile}
      </View>
      <Card>
        <SkeletonLines widths={['25%', '90%', '55%']} />
        <SkeletonLines widths={['35%', '75%', '50%']} />
        <SkeletonLines widths={['25%', '82%', '60%']} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  lines: { gap: 11, padding: CARD_PADDING },
  tiles: { flexDirection: 'row', gap: 10, marginBottom: 30 },
  tile: { flex: 1 },
});
