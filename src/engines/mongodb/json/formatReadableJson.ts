import { findFields, findNumber, getBsonType } from './BsonType';
import { formatIsoDate } from './dates';
import { formatExactJson, type JsonInput } from './formatExactJson';
import { formatScalar } from './formatScalar';
import { JsonNumber, type JsonValue } from './JsonValue';

const INDENT = '  ';

/** Unlike relaxed Extended JSON, this keeps the wrapper of an Int64, which would otherwise read back as an Int32. */
function relaxScalar(value: JsonValue): JsonInput {
  switch (getBsonType(value)) {
    case 'Int32':
    case 'Double':
      return Number.isFinite(findNumber(value)) ? new JsonNumber(formatScalar(value)) : value;
    case 'UUID':
      return { $uuid: formatScalar(value) };
    case 'Date': {
      const isoDate = formatIsoDate(findNumber(value, '$date') ?? NaN);
      return isoDate === undefined ? value : { $date: isoDate };
    }
    default:
      return value;
  }
}

function joinMembers(members: string[], indent: string | null): string {
  if (indent === null || members.length === 0) return members.join(', ');
  return `\n${members.map((member) => indent + INDENT + member).join(',\n')}\n${indent}`;
}

function formatValue(value: JsonValue, indent: string | null): string {
  const formatChild = (child: JsonValue): string => formatValue(child, indent === null ? null : indent + INDENT);
  if (Array.isArray(value)) return `[${joinMembers(value.map(formatChild), indent)}]`;
  const fields = findFields(value);
  if (!fields) return formatExactJson(relaxScalar(value));
  const members = Array.from(fields, ([name, child]) => `${JSON.stringify(name)}: ${formatChild(child)}`);
  return `{${joinMembers(members, indent)}}`;
}

/** Returns one line of the plainest Extended JSON that reads back as the same BSON. */
export function formatReadableJson(value: JsonValue): string {
  return formatValue(value, null);
}

/** Like `formatReadableJson`, with a line for each field. */
export function formatIndentedJson(value: JsonValue): string {
  return formatValue(value, '');
}
