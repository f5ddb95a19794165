import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorDetail } from '../../../i18n/getErrorText';
import { useErrorText } from '../../../i18n/useErrorText';
import { useFormatters } from '../../../i18n/useFormatters';
import type { TestStep } from '../../../sessions/testProfile';
import { getProfileType } from '../../../storage/Profile';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { BAR_MAX_FONT_SCALE } from '../../../ui/theme/typography';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { getTransportSecurity, type TransportSecurity } from '../../workspace/getTransportSecurity';
import { formatServerName } from '../profiles/profileLabels';

const ICON_SIZE = 20;
const GAP = 12;
export const TEST_STEP_INSET = ICON_SIZE + GAP;

/** Returns how a database server's connection is protected, and null for any other step. */
function getProtection(step: TestStep): Exclude<TransportSecurity, 'localFile'> | null {
  if (step.status !== 'passed' || step.profile.kind === 'ssh') return null;
  const security = getTransportSecurity(step.profile, step.encryption);
  return security === 'localFile' ? null : security;
}

function getStepTitle(t: TFunction<'connections'>, step: TestStep): string {
  if (step.isHop) return t('test.tunnel', { name: step.profile.name });
  const server = formatServerName(getProfileType(step.profile), step.status === 'passed' ? step.serverVersion : null);
  const protection = getProtection(step);
  return protection ? `${server} · ${t(`test.encryption.${protection}`)}` : server;
}

function StepIcon({ step }: { step: TestStep }): ReactNode {
  const { colors } = useTheme();
  if (step.status === 'running') return <ActivityIndicator aria-hidden color={colors.accent} />;
  if (step.status === 'failed') return <Icon icon={CircleX} size={ICON_SIZE} color="danger" />;
  if (getProtection(step) === 'none') return <Icon icon={LockOpen} size={ICON_SIZE} color="warning" />;
  return <Icon icon={CircleCheck} size={ICON_SIZE} color="success" />;
}

export function TestStepRow({ step }: { step: TestStep }): ReactNode {
  const { t } = useTranslation('connections');
  const { formatDuration } = useFormatters();
  const getErrorText = useErrorText();
  const title = getStepTitle(t, step);
  const errorText = step.status === 'failed' ? getErrorText(step.error) : null;
  const errorDetail = step.status === 'failed' ? getErrorDetail(step.error) : null;
  useAnnouncement(step.status === 'passed' ? title : errorText);

  return (
    <View accessible aria-busy={step.status === 'running'} style={styles.row}>
      <StepIcon step={step} />
      <View style={styles.texts}>
        <Text variant="callout" maxFontScale={BAR_MAX_FONT_SCALE}>
          {title}
        </Text>
        {errorText !== null && (
          <Text variant="caption" color="danger">
            {errorText}
          </Text>
        )}
        {errorDetail !== null && (
          <Text variant="monoSmall" color="textMuted" selectable>
            {errorDetail}
          </Text>
        )}
      </View>
      {step.status === 'passed' && (
        <Text variant="mono" color="textMuted" maxFontScale={BAR_MAX_FONT_SCALE}>
          {formatDuration(step.latencyMs)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP, paddingVertical: 10 },
  texts: { flex: 1, gap: 3 },
});
