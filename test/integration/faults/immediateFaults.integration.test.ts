import { describeFaults } from './setup/describeFaults';
import { APP_RESTART, RESET, SERVER_RESTART } from './setup/faults';

describeFaults([RESET, SERVER_RESTART, APP_RESTART]);
