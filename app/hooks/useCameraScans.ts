import { watchPresentations } from '@loyalty/core/barcodes/presentations';
import { useMemo } from 'react';
import { useSelfScan } from './useBasket';

/** The handler for a camera's reads: each pack shown to it goes into the basket once. */
export function useCameraScans(): (code: string, symbology: string) => void {
  const { scan } = useSelfScan();
  return useMemo(() => {
    const watch = watchPresentations();
    return (code, symbology) => {
      const presented = watch({ code, symbology }, performance.now());
      if (presented) void scan(presented.code, presented.symbology);
    };
  }, [scan]);
}
