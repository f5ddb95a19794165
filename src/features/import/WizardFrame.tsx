import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '../../ui/ActionBar';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { READABLE_COLUMN, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../../ui/theme/typography';
import { ConnectionBanner } from '../workspace/ConnectionBanner';

const STEPS = ['file', 'preview', 'columns', 'report'] as const;
type Step = (typeof STEPS)[number];

interface WizardFrameProps {
  step: Step;
  /** Null for a new table. */
  tableName: string | null;
  closeButton?: 'cancel' | 'done' | null;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

function StepIndicator({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      aria-label={t('stepLabel', { number: stepIndex + 1, total: STEPS.length, name: t(`steps.${step}`) })}
      style={styles.steps}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant={name === step ? 'label' : 'caption'}
            color={name === step ? 'text' : 'textMuted'}
            numberOfLines={1}
            maxFontScale={BAR_MAX_FONT_SCALE}
          >
            {t(`steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function WizardFrame({
  step,
  tableName,
  closeButton = 'cancel',
  onBack,
  footer,
  children,
}: WizardFrameProps): ReactNode {
  const { t } = useTranslation(['import', 'shared']);
  const navigation = useNavigation();
  return (
    <Screen footer={footer && <ActionBar>{footer}</ActionBar>}>
      <Header
        title={tableName === null ? t('titleNew') : t('titleExisting', { tableName })}
        onBack={onBack}
        actions={
          closeButton && (
            <HeaderButton
              label={t(`shared:${closeButton}`)}
              isPrimary={closeButton === 'done'}
              onPress={() => navigation.goBack()}
            />
          )
        }
      />
      <ConnectionBanner />
      <StepIndicator step={step} />
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  steps: {
    flexDirection: 'row',
    ...READABLE_COLUMN,
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
    paddingBottom: 8,
  },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.fill },
  reachedBar: { backgroundColor: colors.accent },
}));
