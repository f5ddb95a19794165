import Braces from 'lucide-react-native/icons/braces';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Eye from 'lucide-react-native/icons/eye';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import type { ListRowProps } from '../../../ui/ListRow';

export function getCollectionIcon({ kind }: Collection): Pick<ListRowProps, 'icon' | 'iconColor'> {
  if (kind === 'view') return { icon: Eye, iconColor: 'syntaxKeyword' };
  return { icon: kind === 'timeseries' ? ChartLine : Braces, iconColor: 'accent' };
}
