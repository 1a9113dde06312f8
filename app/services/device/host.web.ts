import { loadSharedChunkLater } from '../offline/sharedChunk';
import type { HostNeeds } from './host';

/** A barcode is drawn a frame after its screen, once its room has been measured. */
const LOAD_MORE_AFTER_MS = 60;
/** After the first screen and the screens that it prefetches, which the browser then has in its cache. */
const STORE_BUILD_AFTER_MS = 1_000;

function keepBuildForOffline(): void {
  // There is none on a page served without HTTPS.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers || __DEV__) return;

  // A new build is taken at once if the shopper has not touched the page, and otherwise on the next visit.
  if (workers.controller) workers.addEventListener('controllerchange', () => navigator.userActivation.hasBeenActive || location.reload());
  // Offline, there is no new build to take.
  setTimeout(() => workers.register('/service-worker.js').catch(() => undefined), STORE_BUILD_AFTER_MS);
}

export function prepareHost({ i18n }: HostNeeds): () => void {
  const declareLanguage = (): void => void (document.documentElement.lang = i18n.language);
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);

  let onDrawn: () => void;
  loadSharedChunkLater(new Promise(resolve => (onDrawn = resolve)));
  return () => {
    requestAnimationFrame(() => setTimeout(onDrawn, LOAD_MORE_AFTER_MS));
    keepBuildForOffline();
  };
}
