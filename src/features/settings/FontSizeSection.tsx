import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import SquareCode from 'lucide-react-native/icons/square-code';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../../ui/Card';
import { ControlRow } from '../../ui/ControlRow';
import type { IconComponent } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { CODE_FONT_SIZE_RANGE } from '../../ui/theme/typography';
import { useSettings } from './useSettings';

interface FontSizeRowProps {
  icon: IconComponent;
  setting: 'editorFontSize' | 'terminalFontSize';
}

function FontSizeRow({ icon, setting }: FontSizeRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const { formatCount } = useFormatters();
  const styles = useStyles();
  const [settings, updateSettings] = useSettings();
  const fontSize = Math.round(settings[setting]);
  return (
    <ControlRow icon={icon} label={t(`${setting}.title`)}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          iconSize={17}
          label={t(`${setting}.decrease`)}
          isDisabled={fontSize <= CODE_FONT_SIZE_RANGE.min}
          style={styles.button}
          onPress={() => updateSettings({ [setting]: fontSize - 1 })}
        />
        <Text role="status" accessibilityLiveRegion="polite" variant="control" align="center" style={styles.value}>
          {formatCount(fontSize)}
        </Text>
        <IconButton
          icon={Plus}
          iconSize={17}
          label={t(`${setting}.increase`)}
          isDisabled={fontSize >= CODE_FONT_SIZE_RANGE.max}
          style={styles.button}
          onPress={() => updateSettings({ [setting]: fontSize + 1 })}
        />
      </View>
    </ControlRow>
  );
}

export function FontSizeSection(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Section label={t('fontSize')}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        <FontSizeRow icon={SquareCode} setting="editorFontSize" />
        <FontSizeRow icon={SquareTerminal} setting="terminalFontSize" />
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: 11, backgroundColor: colors.fill },
  button: { marginVertical: -6 },
  value: { minWidth: 22 * fontScale },
}));
