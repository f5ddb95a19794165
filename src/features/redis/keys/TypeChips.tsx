import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { KEY_TYPES, type KeyType } from '../../../engines/redis/keys/KeyType';
import { Chip } from '../../../ui/Chip';

interface TypeChipsProps {
  selectedType: KeyType | null;
  onSelect: (type: KeyType) => void;
  chipStyle?: StyleProp<ViewStyle>;
}

export function TypeChips({ selectedType, onSelect, chipStyle }: TypeChipsProps): ReactNode {
  const { t } = useTranslation('redis');
  return KEY_TYPES.map((type) => (
    <Chip
      key={type}
      label={t(`types.${type}`)}
      isSelected={type === selectedType}
      style={chipStyle}
      onPress={() => onSelect(type)}
    />
  ));
}
