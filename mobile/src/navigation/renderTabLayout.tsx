import { useIsFocused } from 'expo-router';
import { Activity, useState, type PropsWithChildren } from 'react';
import { renderScreenLayout } from './renderScreenLayout';

/** Until the tab is first opened, React renders it at idle priority and runs none of its effects, so it sends no request. */
function PrerenderBoundary({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return <Activity mode={hasBeenFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}

/** The `screenLayout` of a tab navigator whose screens are not `lazy`. */
export function renderTabLayout({ children }: PropsWithChildren) {
  return renderScreenLayout({ children: <PrerenderBoundary>{children}</PrerenderBoundary> });
}
