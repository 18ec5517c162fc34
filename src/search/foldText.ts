const PLAIN_TEXT = /^[a-z0-9 ]*$/;

/** Lower-cases `text`, removes accents and apostrophes, and turns other punctuation into spaces. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (PLAIN_TEXT.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’‘ʻ`]/g, "")
    .replace(/[\s!-/:-@[-_{-~–—“”]+/g, " ");
}
