import { watchPresentations } from '@loyalty/core/barcodes/presentations';
import { useEffect, useMemo, useRef } from 'react';
import { useSelfScan } from './useBasket';

/**
 * The handler for a camera's reads: each pack shown to it goes into the basket once. While `paused` it adds nothing but keeps
 * watching, so that a pack that stayed in view behind a dialog is not counted again afterwards.
 */
export function useCameraScans(paused: boolean): (code: string, symbology: string, atMs: number) => void {
  const { scan } = useSelfScan();
  const adding = useRef(!paused);
  useEffect(() => void (adding.current = !paused), [paused]);

  return useMemo(() => {
    const watch = watchPresentations();
    return (code, symbology, atMs) => {
      const presented = watch({ code, symbology }, atMs);
      if (presented && adding.current) void scan(presented.code, presented.symbology);
    };
  }, [scan]);
}
