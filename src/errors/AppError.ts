/** Failures that the app itself detects. Each code has a text in the `errors` translation namespace. */
export type AppErrorCode =
  | 'aiDownloadFailed'
  | 'aiDownloadInterrupted'
  | 'aiEmptyReply'
  | 'aiEndpointRefused'
  | 'aiMalformedReply'
  | 'aiModelFailed'
  | 'aiModelInvalid'
  | 'aiModelTooLarge'
  | 'aiQuestionTooLong'
  | 'aiRateLimited'
  | 'aiRedirected'
  | 'aiRequestFailed'
  | 'aiTimeout'
  | 'aiUnauthorized'
  | 'aiUnreachable'
  | 'fileTooLarge'
  | 'fileAccessFailed'
  | 'csvUndecodable'
  | 'csvUnclosedQuote'
  | 'csvTooManyColumns'
  | 'importFileTooLarge'
  | 'keychainFailed'
  | 'bsonValueInvalid'
  | 'documentIdChanged'
  | 'documentNotMatched'
  | 'exportFieldAdded'
  | 'jsonDuplicateKey'
  | 'jsonInvalid'
  | 'jsonObjectExpected'
  | 'mongodbCommandInvalid'
  | 'numberNotExact'
  | 'readOnlyProfile'
  | 'noStatement'
  | 'notExplainable'
  | 'passwordMasked'
  | 'scriptTooLarge'
  | 'sessionSettingsLost'
  | 'transactionAlreadyOpen'
  | 'unterminatedComment'
  | 'unterminatedCopyData'
  | 'unterminatedIdentifier'
  | 'unterminatedString'
  | 'columnNotFound'
  | 'tableNotFound'
  | 'rowTooLarge'
  | 'connectionCancelled'
  | 'editorBusy'
  | 'invalidCertificateFile'
  | 'invalidClientKeyFile'
  | 'invalidConnectionUrl'
  | 'invalidProfileEntry'
  | 'invalidProfileFile'
  | 'profileFileTooNew'
  | 'profileInUse'
  | 'sqliteFileMissing'
  | 'sshHopFailed'
  | 'tooManyProfiles'
  | 'transactionLost'
  | 'tunnelCycle'
  | 'tunnelMissing'
  | 'unreadableTextFile'
  | 'connectionUrlTypeMismatch'
  | 'tooManyHops';

/** Values that the translated text of an error interpolates. They never include a secret. */
export type AppErrorValues = Record<string, string | number>;

export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;
  readonly values: AppErrorValues;

  constructor(code: AppErrorCode, message: string, values: AppErrorValues = {}) {
    super(message);
    this.code = code;
    this.values = values;
  }
}
