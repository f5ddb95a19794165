import { type ReactNode, useState } from 'react';
import { createRequiredContext } from '../../services/createRequiredContext';

interface ObjectSearch {
  searchText: string;
  setSearchText: (text: string) => void;
  /** Null lists the objects of every type. */
  typeName: string | null;
  setTypeName: (typeName: string | null) => void;
}

export const [ObjectSearchContext, useObjectSearch] = createRequiredContext<ObjectSearch>('ObjectSearchContext');

/** The object list is mounted anew when a resize moves it into or out of the sidebar, so it cannot hold its search. */
export function ObjectSearchProvider({ children }: { children: ReactNode }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [typeName, setTypeName] = useState<string | null>(null);
  return (
    <ObjectSearchContext value={{ searchText, setSearchText, typeName, setTypeName }}>{children}</ObjectSearchContext>
  );
}
