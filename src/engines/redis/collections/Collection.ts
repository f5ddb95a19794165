import type { RedisString } from '../../../../modules/database-driver/src';
import type { WriteTarget } from '../edit/writeIfUnchanged';
import type { RedisCommand } from '../RedisExecutor';
import type { Reply } from '../replies';
import type { ScanPage } from '../ScanPage';

/** The content of a string key, or of one member of a collection. */
export interface Entry {
  /** A hash's field, a list's index, a sorted set's score or a stream's id. Empty for a set and a string. */
  label: RedisString;
  /** For a stream, its fields as `formatStreamFields` writes them. */
  value: RedisString;
}

export interface Member extends Entry {
  /** Unique within the collection. */
  id: string;
}

export interface MemberRequest {
  key: RedisString;
  /** Null for the first page. */
  cursor: string | null;
  pageSize: number;
  /** Null matches every member. */
  pattern: RedisString | null;
}

export type MemberPage = ScanPage<Member, string>;

/** How one type of collection is read and edited. No write replaces another member or creates a missing key. */
export interface Collection {
  isSearchable: boolean;
  /** The columns of an export, which `getRows` fills. */
  columnNames: string[];
  getRows: (entry: Entry) => RedisString[][];
  buildPageCommand(request: MemberRequest): RedisCommand;
  readPage(reply: Reply, request: MemberRequest): MemberPage;
  /** Returns a command that adds `entry` without any check. */
  buildAddCommand(key: RedisString, entry: Entry): RedisCommand;
  addMember(target: WriteTarget, entry: Entry): Promise<void>;
  /** Absent where members are immutable. */
  updateMember?(target: WriteTarget, original: Entry, edited: Entry): Promise<void>;
  deleteMember(target: WriteTarget, original: Entry): Promise<void>;
}
