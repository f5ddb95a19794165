export const SQL_SERVER_ENGINES = ['postgresql', 'mysql', 'mariadb'] as const;
export const SQL_ENGINES = [...SQL_SERVER_ENGINES, 'sqlite'] as const;
export const SERVER_ENGINES = [...SQL_SERVER_ENGINES, 'mongodb', 'redis'] as const;

export type SqlServerEngine = (typeof SQL_SERVER_ENGINES)[number];
export type SqlEngine = (typeof SQL_ENGINES)[number];
export type ServerEngine = (typeof SERVER_ENGINES)[number];
