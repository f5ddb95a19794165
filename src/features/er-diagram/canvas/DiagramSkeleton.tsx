import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pulse } from '../../../ui/Pulse';
import { Skeleton } from '../../../ui/Skeleton';
import { BOX, BOX_GAP } from '../layout/boxMetrics';

const BOX_HEIGHTS = [
  [110, 130, 80],
  [140, 110],
];

export function DiagramSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.layers}>
      {BOX_HEIGHTS.map((heights, layerIndex) => (
        <Pulse key={layerIndex} style={styles.layer}>
          {heights.map((height) => (
            <Skeleton key={height} width={124} height={height} style={styles.box} />
          ))}
        </Pulse>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: BOX_GAP },
  layer: { gap: BOX_GAP },
  box: { borderRadius: BOX.radius },
});
