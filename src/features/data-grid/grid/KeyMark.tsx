import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/Icon';
import type { GridColumn } from './GridColumn';

export function KeyMark({ column }: { column: GridColumn }): ReactNode {
  if (column.isPrimaryKey) return <Icon icon={KeyRound} size={13} color="warning" />;
  return column.isForeignKey ? <Icon icon={Link} size={13} /> : null;
}
