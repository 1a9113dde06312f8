import { getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../AppProviders';
import { AppNavigation } from '../navigation/AppNavigation';
import { linkingFor } from '../navigation/linking';
import type { Phone } from './openPhone';

export { openPhone, server, type Phone } from './openPhone';

async function show(phone: Phone, content: ReactElement) {
  const rendered = render(<AppProviders services={phone.services}>{content}</AppProviders>);
  await act(async () => undefined);
  return rendered;
}

/** The whole app, opened at a URL. */
export const renderApp = (phone: Phone, url = '/') =>
  show(phone, <AppNavigation initialState={getStateFromPath(url, linkingFor('shopper').config)} />);

/** One component, with the app's providers around it. */
export const renderPart = (phone: Phone, part: ReactElement) => show(phone, <NavigationContainer>{part}</NavigationContainer>);
