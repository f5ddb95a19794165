import { Handover } from './Handover';
import type { SelectionAction } from './reduceSelection';
import type { TabName } from './tabs';
import type { Workspace } from './WorkspaceContext';

type WorkspaceActions = Pick<
  Workspace,
  | 'requestedTab'
  | 'editorText'
  | 'aiDraft'
  | 'openTab'
  | 'selectSchema'
  | 'selectObject'
  | 'openObject'
  | 'closeObject'
  | 'insertIntoEditor'
  | 'askAi'
>;

/** Returns the members of a workspace whose identity never changes. */
export function createWorkspaceActions(
  dispatch: (action: SelectionAction) => void,
  editorTabName: TabName,
): WorkspaceActions {
  const requestedTab = new Handover<TabName>();
  const editorText = new Handover<string>();
  const aiDraft = new Handover<string>();
  return {
    requestedTab,
    editorText,
    aiDraft,
    openTab: (tabName) => requestedTab.send(tabName),
    selectSchema: (schemaName) => dispatch({ type: 'selectSchema', schemaName }),
    selectObject: (object) => dispatch({ type: 'selectObject', object }),
    openObject(object, filter) {
      dispatch({ type: 'selectObject', object, filter });
      requestedTab.send('Data');
    },
    closeObject: () => dispatch({ type: 'closeObject' }),
    insertIntoEditor(text) {
      editorText.send(text);
      requestedTab.send(editorTabName);
    },
    askAi(draft) {
      aiDraft.send(draft);
      requestedTab.send('Ai');
    },
  };
}
