function quoteShellWord(word: string): string {
  return `'${word.replaceAll("'", `'\\''`)}'`;
}

/**
 * Returns the command that attaches a shell to its tmux session. A profile's second shell uses `<name>-2`, because
 * two clients of one session would mirror each other.
 */
export function buildTmuxCommand(sessionName: string, shell: { number: number; isReadOnly: boolean }): string {
  const name = shell.number === 1 ? sessionName : `${sessionName}-${shell.number}`;
  // `=` asks for an exact match, and `-u` for UTF-8, since a command runs without the login shell's locale.
  const attach = `tmux -u attach-session -t ${quoteShellWord(`=${name}`)}`;
  if (shell.isReadOnly) return `${attach} -r`;

  // `mouse` lets a swipe scroll tmux's history. When the session exists, new-session fails and its options stay.
  const create = `tmux new-session -d -s ${quoteShellWord(name)} \\; set-option mouse on 2>/dev/null`;
  return `${create}; ${attach} || exec "$SHELL" -l`;
}
