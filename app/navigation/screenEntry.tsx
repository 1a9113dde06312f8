import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { lazyPart, type LoadFailure } from '../components/lazyPart';
import { NoDataYet } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { useSessionState } from '../hooks/useAccount';
import { GuestGate } from '../screens/entry/GuestGate';

export interface ScreenEntry<Props> {
  title: ParseKeys;
  component(props: Props): ReactNode;
  prefetch?(): Promise<void>;
}

interface Options {
  title: ParseKeys;
  /** Open to guests. Otherwise they are asked to sign in. */
  guests?: boolean;
}

function ScreenLoading({ failure }: { failure?: LoadFailure }): ReactElement {
  return (
    <Screen>
      <NoDataYet error={failure?.error} onRetry={failure?.retry} />
    </Screen>
  );
}

/** A screen that is part of the first bundle. */
export function eagerScreen<Props extends object>(Content: ComponentType<Props>, { title, guests }: Options): ScreenEntry<Props> {
  function Gated(props: Props): ReactElement {
    const signedIn = useSessionState(state => state.status === 'signedIn');
    return guests || signedIn ? <Content {...props} /> : <GuestGate />;
  }
  return { title, component: Gated };
}

export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>, options: Options): ScreenEntry<Props> {
  const Content = lazyPart(load, ScreenLoading);
  return { ...eagerScreen(Content, options), prefetch: Content.prefetch };
}
