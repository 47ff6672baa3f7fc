import { element } from './parts.js';

function fileOf({ id, type, name }) {
  const src = `page/files/${id}`;
  if (type === 'photo' || type === 'sticker')
    return element('img', { src, alt: type, className: type });
  if (type === 'file') return element('a', { href: src, download: name ?? 'file' }, name ?? 'File');
  return element(type === 'video' ? 'video' : 'audio', { src, controls: true });
}

const wordsOf = ({ text, location, contact, cart, link, tap, unknown }) =>
  text ||
  (location && `Location: ${location.name}`) ||
  (contact && `Contact: ${contact.name}, ${contact.phone}`) ||
  cart?.map(({ name, qty }) => `${qty} × ${name}`).join('\n') ||
  link?.url ||
  (tap && `Tapped “${tap}”`) ||
  (unknown && `A ${unknown}`);

const small = (text) => text && element('small', {}, text);

/** One message. `can(name)` asks what its platform has, and `act(name, message)` does it. */
export function bubbleOf(message, chat, can, act) {
  const { from, file, quoteId, reaction, template, failure, asksPhone, isDeleted } = message;
  if (isDeleted) return element('li', { className: from }, small('Deleted'));

  const isOwn = from === 'customer';
  const quoted = chat.messages.find(({ id }) => id === quoteId);
  const button = (name, label) => element('button', { onclick: () => act(name, message) }, label);
  const tools = [
    asksPhone && button('sharePhone', 'Share my number'),
    button('quote', 'Quote'),
    can('reactionEvent') && button('react', reaction ? `Remove ${reaction}` : 'React'),
    isOwn && message.text && can('editEvent') && button('edit', 'Edit'),
    isOwn && can('deletionEvent') && button('remove', 'Delete'),
  ];
  return element(
    'li',
    { className: from },
    quoted && element('blockquote', {}, wordsOf(quoted) || quoted.file?.type),
    small(template && `Template ${template}`),
    file && fileOf(file),
    wordsOf(message),
    failure ? small(`Not delivered: ${failure.details}`) : element('menu', {}, ...tools),
  );
}
