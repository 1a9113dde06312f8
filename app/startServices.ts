import type { FoundationServices } from './contexts/servicesContext';
import type { SessionState } from './state/session';

/** Restores what is kept on the phone, then keeps it in step with the server. Resolves to the function that stops all of it. */
export async function startServices(services: FoundationServices): Promise<() => void> {
  const { clock, crashes, events, i18n, network, preferences, queryClient, queue, session, signals, signOut, onFault } = services;
  await Promise.all([session.restore().catch(onFault), clock.restore().catch(onFault)]);
  let inFront = true;

  function catchUp(): void {
    clock.sync().catch(onFault);
    signOut.finishOnServer().catch(onFault);
    if (session.store.getState().status !== 'signedIn') return;
    void queue.flush();
    preferences.refresh().catch(onFault);
    if (inFront) events.listen();
  }

  function follow({ account }: SessionState, before?: SessionState): void {
    if (account && account.user.language !== i18n.language) void i18n.changeLanguage(account.user.language);
    if (before && account?.user.id === before.account?.user.id) return;
    crashes.setUserId(account?.user.id ?? null);
    preferences.registerForPush().catch(onFault);
    catchUp();
  }

  function resume(): void {
    catchUp();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  const stops = [
    session.store.subscribe(follow),
    network.start(),
    network.onReconnect(resume),
    signals.onForeground(front => {
      if (front === inFront) return;
      inFront = front;
      if (front) resume();
      else events.pause();
    }),
    events.reset,
    queue.forget,
    () => queryClient.clear(),
  ];
  follow(session.store.getState());
  return () => stops.forEach(stop => stop());
}
