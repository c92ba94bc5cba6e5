/** A browser selects its fonts, its line breaking and a screen reader's voice by the document's language. */
export function setDocumentLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
