import { getLocation } from 'jsonc-parser';
import type { CompletionList } from '../../Completion';
import { filterCompletions } from '../../filterCompletions';

const COMMAND_NAMES = `find aggregate count distinct insert update delete findAndModify explain create createIndexes
  listCollections listIndexes listDatabases dbStats serverStatus currentOp ping`.split(/\s+/);

const OPTION_NAMES = `filter sort projection limit skip pipeline cursor query key documents updates deletes indexes hint
  collation maxTimeMS`.split(/\s+/);

const OPERATOR_NAMES = `$eq $ne $gt $gte $lt $lte $in $nin $and $or $not $exists $type $regex $elemMatch $size $expr
  $match $group $project $sort $limit $skip $unwind $lookup $count $sum $avg $min $max $set $unset $inc $push $pull
  $addToSet $oid $date $numberLong $numberDecimal $uuid`.split(/\s+/);

interface CompletionNames {
  collectionNames: string[];
  fieldPaths: string[];
}

function listKeyNames(precedingText: string, depth: number, { fieldPaths }: CompletionNames): string[] {
  if (depth > 1) return [...fieldPaths, ...OPERATOR_NAMES];
  return precedingText.trim() === '{' ? COMMAND_NAMES : OPTION_NAMES;
}

/** Completes the key or the collection name at the cursor, and adds its quotes. */
export function getCommandCompletions(text: string, cursorIndex: number, names: CompletionNames): CompletionList {
  let wordStart = cursorIndex;
  while (wordStart > 0 && !/[\s"{}[\]:,]/.test(text.charAt(wordStart - 1))) wordStart--;
  const isQuoted = text.charAt(wordStart - 1) === '"';
  const start = isQuoted ? wordStart - 1 : wordStart;
  const remainderPattern = isQuoted ? /^[^\s"{}[\]:,]*"?/ : /^[^\s"{}[\]:,]*/;
  const end = cursorIndex + (remainderPattern.exec(text.slice(cursorIndex))?.[0].length ?? 0);
  const precedingText = text.slice(0, start);
  const prefix = text.slice(wordStart, cursorIndex);

  function createList(labels: string[], suffix = ''): CompletionList {
    const candidates = labels.map((label) => ({ label, insertText: JSON.stringify(label) + suffix }));
    return { start, end, items: filterCompletions(candidates, prefix) };
  }

  if (/^\s*\{\s*"\w+"\s*:\s*$/.test(precedingText)) return createList(names.collectionNames);
  const { isAtPropertyKey, path } = getLocation(precedingText, start);
  if (!isAtPropertyKey || !/[{,]$/.test(precedingText.trimEnd())) return createList([]);
  const hasColon = text.slice(end).trimStart().startsWith(':');
  return createList(listKeyNames(precedingText, path.length, names), hasColon ? '' : ': ');
}
