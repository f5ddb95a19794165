import type { ReactNode } from 'react';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { SEPARATOR_INSET } from './Separator';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  subtitle?: string;
  value?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuSheetProps {
  isOpen?: boolean;
  title: string;
  /** Falsy entries are left out, so an item can be conditional. */
  items: readonly (MenuItem | false | null | undefined)[];
  onClose: () => void;
}

/** A list of actions. Choosing one calls `onClose` and then the item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <Sheet closeButton="close" {...sheetProps}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        {items.map((item, index) => {
          if (!item) return null;
          const { label, isDestructive, onPress, ...rowProps } = item;
          return (
            <ListRow
              key={index}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              iconColor={isDestructive ? 'danger' : 'accent'}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
              {...rowProps}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
