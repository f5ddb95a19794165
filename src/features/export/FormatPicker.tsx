import Braces from 'lucide-react-native/icons/braces';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Database from 'lucide-react-native/icons/database';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EXPORT_FORMATS, type ExportFormat } from '../../formats/export/exportFormats';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { RADIUS } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

const FORMAT_ICONS: [ExportFormat, IconComponent][] = [
  ['csv', FileSpreadsheet],
  ['json', Braces],
  ['sql', Database],
  ['markdown', Hash],
  ['html', Globe],
  ['xml', CodeXml],
];

interface FormatPickerProps {
  value: ExportFormat;
  hasSqlFormat: boolean;
  isDisabled: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ value, hasSqlFormat, isDisabled, onChange }: FormatPickerProps): ReactNode {
  const { t } = useTranslation('export');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('format')} style={styles.tiles}>
      {FORMAT_ICONS.filter(([format]) => hasSqlFormat || format !== 'sql').map(([format, icon]) => {
        const isChecked = format === value;
        const color = isChecked ? 'accent' : 'text';
        const { name } = EXPORT_FORMATS[format];
        return (
          <Touchable
            key={format}
            role="radio"
            label={name}
            aria-checked={isChecked}
            isDisabled={isDisabled && !isChecked}
            style={[styles.tile, isChecked && styles.checkedTile]}
            onPress={() => onChange(format)}
          >
            <Icon icon={icon} color={color} />
            <Text variant="control" color={color} maxFontScale={1.6}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '45%' : '30%',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTile: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
