/** Nothing is dropped on a phone’s screen. */
export const useDroppedFiles = () => false;
