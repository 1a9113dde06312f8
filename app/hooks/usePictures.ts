import { useMemo } from 'react';
import { useServices } from '../contexts/servicesContext';

/** Gives the full address of a picture that the server named. */
export const useUrlOf = (): ((path: string) => string) => useServices().api.urlOf;

/** `uri` is a path on the server, which needs the shopper's sign-in, or the address of a file on the phone. */
export function usePhotoSource(uri: string): { uri: string; headers?: Record<string, string> } {
  const { api } = useServices();
  // On web, expo-image fetches again whenever the source is a new object.
  return useMemo(() => (uri.startsWith('/') ? { uri: api.urlOf(uri), headers: api.authHeaders() } : { uri }), [api, uri]);
}
