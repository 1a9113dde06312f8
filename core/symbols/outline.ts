/** A barcode to draw: fill `path` black on a white `viewBox="0 0 width height"`. Units are modules, quiet zones included. */
export interface SymbolOutline {
  width: number;
  /** 1 for a linear code, which is stretched with `preserveAspectRatio="none"`. */
  height: number;
  path: string;
}

/** Traces rows of `0` and `1`, one rectangle for each run of dark modules. */
export const traceModules = (rows: readonly string[], quiet: { x: number; y: number }): SymbolOutline => ({
  width: (rows[0]?.length ?? 0) + 2 * quiet.x,
  height: rows.length + 2 * quiet.y,
  path: rows
    .map((row, y) =>
      Array.from(row.matchAll(/1+/g), run => `M${run.index + quiet.x} ${y + quiet.y}h${run[0].length}v1h-${run[0].length}z`).join('')
    )
    .join(''),
});

/**
 * The widest drawing, in points, that fits `available` with every module the same whole number of device pixels.
 * Rounding modules one by one would distort the bar widths that a scanner compares.
 */
export const wholePixelWidth = (symbol: SymbolOutline, available: number, pixelRatio = 1): number => {
  const modulePixels = Math.floor((available * pixelRatio) / symbol.width);
  return modulePixels < 1 ? available : (modulePixels * symbol.width) / pixelRatio;
};
