import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { JobNotices } from '../features/notices/JobNotices';

interface RootLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** Holds what navigates from outside any screen. */
export function renderRootLayout({
  state,
  children,
}: RootLayoutProps): ReactElement {
  return (
    <>
      {children}
      <JobNotices isJobScreenOpen={state.routes[state.index].name === 'Job'} />
    </>
  );
}
