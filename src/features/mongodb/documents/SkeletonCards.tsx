import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Pulse } from '../../../ui/Pulse';
import { Skeleton } from '../../../ui/Skeleton';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/theme/metrics';

const CARD_COUNT = 3;
const LINE_WIDTHS = ['38%', '52%', '66%', '44%'] as const;

export function SkeletonCards(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} separatorInset={0}>
          <Pulse style={styles.lines}>
            <Skeleton width="60%" />
          </Pulse>
          <Pulse style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={styles.line}>
                <Skeleton width={width} />
                <Skeleton width={36} />
              </View>
            ))}
          </Pulse>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 10, paddingHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
  lines: { gap: 17, paddingHorizontal: CARD_PADDING, paddingVertical: 16 },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
