/** Screen readers, spell checkers and hyphenation go by the page's `lang`. */
export function setPageLanguage(code) {
  document.documentElement.lang = code;
}
