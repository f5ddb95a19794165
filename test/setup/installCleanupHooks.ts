import { openCleanupScope } from './registerCleanup';

const closeFileScope = openCleanupScope();
let closeTestScope: (() => Promise<void>) | undefined;

beforeEach(() => {
  closeTestScope = openCleanupScope();
});
afterEach(() => closeTestScope?.());
afterAll(closeFileScope);
