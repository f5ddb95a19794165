import { type ReactNode, useLayoutEffect, useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { useSessions } from '../SessionsContext';
import { ShellScreen } from './ShellScreen';

/** Shows the selected shell, starting with one of the route's profile, and goes back when none is selected. */
export function TerminalScreen({ navigation, route }: RootScreenProps<'Terminal'>): ReactNode {
  const { shells } = useSessions();
  const { profileId } = route.params;
  const [shell, setShell] = useState<ShellSession | null>(null);

  useLayoutEffect(() => {
    const unsubscribe = shells.state.subscribe(({ selectedShell }, previous) => {
      if (selectedShell) setShell(selectedShell);
      else if (previous.selectedShell) navigation.goBack();
    });
    shells.showProfile(profileId);
    return () => {
      unsubscribe();
      shells.selectShell(null);
    };
  }, [navigation, profileId, shells]);

  return shell && <ShellScreen shell={shell} />;
}
