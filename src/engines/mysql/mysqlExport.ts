import type { ExportDialect } from '../sql/ExportDialect';

export const mysqlExport: ExportDialect = {
  // A client's default character set may lack 4-byte characters, and by default an AUTO_INCREMENT of 0 is renumbered.
  scriptHeader:
    "SET NAMES utf8mb4, @previous_sql_mode = @@sql_mode, sql_mode = CONCAT_WS(',', 'NO_AUTO_VALUE_ON_ZERO', @@sql_mode);\n",
  scriptFooter: 'SET sql_mode = @previous_sql_mode;\n',
  roundedTypeNames: ['float'],
};
