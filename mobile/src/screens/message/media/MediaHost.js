import { useState } from 'react';
import { filesOf } from '../albums';
import { BubbleContext, OpenViewerContext, palettes } from '../bubbleContext';
import PhotoViewer from './PhotoViewer';
import VideoViewer from './VideoViewer';

const isReadyPhoto = ({ attachment: { type, state } }) => type === 'photo' && state === 'ready';

/**
 * Holds the viewer for the photos and videos of `messages` above their rows, which a list may
 * regroup or reuse at any time. With `onShowInChat`, the viewer leads to a photo's message.
 */
export default function MediaHost({ messages, onShowInChat, children }) {
  const [open, setOpen] = useState(null);
  const files = open ? filesOf(messages) : [];
  const file = files.find(({ key }) => key === open.key);
  const close = () => setOpen(null);

  return (
    <OpenViewerContext value={setOpen}>
      {children}
      {file ? (
        <BubbleContext value={{ message: file.message, palette: palettes.in }}>
          {open.address ? (
            <VideoViewer attachment={file.attachment} address={open.address} onClose={close} />
          ) : (
            <PhotoViewer
              photo={file}
              photos={files.filter(isReadyPhoto)}
              onShow={({ key }) => setOpen({ key })}
              onShowInChat={onShowInChat}
              onClose={close}
            />
          )}
        </BubbleContext>
      ) : null}
    </OpenViewerContext>
  );
}
