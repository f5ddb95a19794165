export { stopSharedServers as default } from './jestGlobalSetup';
