import { describeFaults } from './setup/describeFaults';
import { DEAD_TUNNEL, SILENT_DROP } from './setup/faults';

describeFaults([SILENT_DROP, DEAD_TUNNEL]);
