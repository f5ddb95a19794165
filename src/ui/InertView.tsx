import { createContext, type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';

/** True for content that a sheet or the lock screen covers. */
export const InertContext = createContext(false);

/** While `isInert` is set, its content is hidden from screen readers and does not handle Android's Back. */
export function InertView({ isInert, children, ...viewProps }: ViewProps & { isInert: boolean }): ReactNode {
  const isParentInert = use(InertContext);
  return (
    <View aria-hidden={isInert} collapsable={false} {...viewProps}>
      <InertContext value={isParentInert || isInert}>{children}</InertContext>
    </View>
  );
}
