/** The system font of iOS, of Android, then of other systems. */
export const FONT_FAMILIES = ["-apple-system", "Roboto", "Inter", "system-ui"];

/** Without a `glyphs` URL, MapLibre draws local fonts and reads weight and slant from the first name. */
export const FONTS = {
  medium: ["Medium", ...FONT_FAMILIES],
  semibold: ["Semibold", ...FONT_FAMILIES],
  italic: ["Italic", ...FONT_FAMILIES],
  semiboldItalic: ["Semibold Italic", ...FONT_FAMILIES],
};
