export interface DataChange {
  verb: string;
  hasWhere: boolean;
}

const VERBS = new Set(['INSERT', 'UPDATE', 'DELETE', 'MERGE', 'REPLACE']);
const FUNCTION_VERBS = new Set(['INSERT', 'REPLACE']);
/** After these, a verb is a name or part of a clause: `t.update`, `FOR UPDATE`, `DO UPDATE`, `THEN DELETE`. */
const CLAUSE_PREFIX_PATTERN = / (?:\.|AS|FOR|DO|THEN|OR)$|^(?:NO|DUPLICATE) KEY$/;

function startsDataChange(terms: string[], index: number): boolean {
  const term = terms[index] ?? '';
  if (!VERBS.has(term) || CLAUSE_PREFIX_PATTERN.test(`${terms[index - 2] ?? ''} ${terms[index - 1] ?? ''}`))
    return false;
  return !(FUNCTION_VERBS.has(term) && terms[index + 1] === '(');
}

/** Returns the data changes in the outline terms of one statement, including those in its WITH clause. */
export function findDataChanges(terms: string[]): DataChange[] {
  const changes: DataChange[] = [];
  // One entry for each open parenthesis, so that the WHERE of a subquery does not count for the outer statement.
  const changeStack: (DataChange | null)[] = [null];

  terms.forEach((term, index) => {
    if (term === '(') {
      changeStack.push(null);
    } else if (term === ')' && changeStack.length > 1) {
      changeStack.pop();
    } else if (term === 'WHERE') {
      const change = changeStack.at(-1);
      if (change && terms[index - 1] !== '.') change.hasWhere = true;
    } else if (startsDataChange(terms, index)) {
      const change = { verb: term, hasWhere: false };
      changes.push(change);
      changeStack[changeStack.length - 1] ??= change;
    }
  });
  return changes;
}
