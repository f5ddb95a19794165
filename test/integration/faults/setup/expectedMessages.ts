export const CONNECTION_LOST_MESSAGE = 'Connection lost';
export const TIMEOUT_MESSAGE = 'The server did not answer in time. Check the host, the port and any firewall.';
export const UNKNOWN_WRITE_MESSAGE =
  'Connection lost. The change may have been saved, so check the data before you repeat it.';
