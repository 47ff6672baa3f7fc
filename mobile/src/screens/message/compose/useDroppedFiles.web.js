import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { readPicked } from '../../../device/picking';

const hasFiles = (transfer) => transfer?.types.includes('Files');

// Cells copied from a spreadsheet come with a picture of themselves.
const isText = (transfer) => transfer.types.includes('text/html') && transfer.getData('text/plain');

const isCovered = () => Boolean(document.querySelector('[aria-modal="true"]'));

/**
 * Calls `onReading` with the promise of the files that are pasted or dropped while this screen is
 * in front. Tells whether some are being dragged over it.
 */
export function useDroppedFiles(onReading) {
  const isFocused = useIsFocused();
  const [isOver, setIsOver] = useState(false);

  const take = useEffectEvent((event, transfer) => {
    if (!hasFiles(transfer) || isCovered()) return;
    event.preventDefault();
    const picked = [...transfer.files].map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
      size: file.size,
    }));
    onReading(readPicked(picked));
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const stopper = new AbortController();
    const on = (type, listener) =>
      document.addEventListener(type, listener, { signal: stopper.signal });

    on('paste', (event) => isText(event.clipboardData) || take(event, event.clipboardData));
    on('dragover', (event) => {
      if (!hasFiles(event.dataTransfer) || isCovered()) return;
      event.preventDefault();
      setIsOver(true);
    });
    on('dragleave', ({ relatedTarget }) => relatedTarget || setIsOver(false));
    on('drop', (event) => {
      setIsOver(false);
      take(event, event.dataTransfer);
    });
    return () => stopper.abort();
  }, [isFocused]);

  return isOver;
}
