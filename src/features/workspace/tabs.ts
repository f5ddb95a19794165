import Columns3 from 'lucide-react-native/icons/columns-3';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareCode from 'lucide-react-native/icons/square-code';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Table2 from 'lucide-react-native/icons/table-2';
import Workflow from 'lucide-react-native/icons/workflow';
import type { IconComponent } from '../../ui/Icon';

/** In display order. */
export const TAB_NAMES = ['Data', 'Structure', 'ErDiagram', 'Sql', 'Command', 'Ai'] as const;

export type TabName = (typeof TAB_NAMES)[number];
export type TabRoutes = Record<TabName, undefined>;

export const TAB_ICONS: Record<TabName, IconComponent> = {
  Data: Table2,
  Structure: Columns3,
  ErDiagram: Workflow,
  Sql: SquareCode,
  Command: SquareTerminal,
  Ai: Sparkles,
};
