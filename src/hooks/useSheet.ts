import { usePalette } from "@/src/contexts/PaletteContext";
import type { Palette } from "@/src/styles/theme/palette";

const sheets = new WeakMap<object, Map<Palette, unknown>>();

/** A file's styles, made once per palette however many rows use them. */
export function useSheet<Sheet>(sheetFor: (palette: Palette) => Sheet): Sheet {
  return sheetOf(sheetFor, usePalette());
}

function sheetOf<Sheet>(
  sheetFor: (palette: Palette) => Sheet,
  palette: Palette,
): Sheet {
  const byPalette = sheets.get(sheetFor) ?? new Map<Palette, unknown>();
  if (!byPalette.has(palette))
    sheets.set(sheetFor, byPalette.set(palette, sheetFor(palette)));
  return byPalette.get(palette) as Sheet;
}
