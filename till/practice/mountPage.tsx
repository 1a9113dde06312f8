import type { PracticeSetup } from '@loyalty/core/api/demo';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Fetches what the demo hands to its pages (keys, the store, its products) and draws the page with it. */
export const mountPage = async (page: (setup: PracticeSetup) => ReactElement): Promise<void> => {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  try {
    const response = await fetch('/till/setup.json');
    if (!response.ok) throw new Error(response.statusText);
    root.render(page((await response.json()) as PracticeSetup));
  } catch {
    root.render(
      <p className="notice error" role="alert">
        The demo server did not answer. Start it with <code>npm start</code>, then reload this page.
      </p>
    );
  }
};
