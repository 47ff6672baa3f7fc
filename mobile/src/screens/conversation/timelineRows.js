import { weakMapMemoize } from '@reduxjs/toolkit';
import { isSameDay } from 'date-fns/isSameDay';
import { joinsAlbum, keyOfMessage } from '../message/albums';

export const UNREAD_LINE = { key: 'unread', type: 'unread' };

// Each is the same object for as long as nothing in it changes, so that no other row is redrawn.
const dayRow = weakMapMemoize((message) => ({
  key: `day ${keyOfMessage(message)}`,
  type: 'day',
  time: message.createdAt,
}));

const messageRow = weakMapMemoize((previous, next, isWanted, ...messages) => ({
  key: keyOfMessage(messages[0]),
  type: messages[0].kind,
  message: messages.at(-1),
  album: messages.length > 1 ? messages : undefined,
  previous,
  next,
  isWanted,
}));

const isNewDay = weakMapMemoize(
  (previous, message) => !isSameDay(previous.createdAt, message.createdAt),
);

/**
 * The rows of an unbroken stretch of messages. Day labels and the unread line are rows of their
 * own, so that a message's row keeps its height when older ones are put above it.
 */
export function timelineRows(messages, { readTo, wantedSeq, firstSeq = 1 }) {
  const firstUnread =
    messages[0]?.seq <= readTo + 1 &&
    messages.find(
      ({ direction, seq, imported }) => direction === 'in' && seq > readTo && !imported,
    );
  const rows = [];
  for (let at = 0; at < messages.length;) {
    const [previous, first] = [messages[at - 1], messages[at]];
    const group = [first];
    for (at += 1; messages[at] !== firstUnread && joinsAlbum(group, messages[at]); at += 1)
      group.push(messages[at]);

    const startsDay = previous ? isNewDay(previous, first) : !(first.seq > firstSeq);
    if (startsDay) rows.push(dayRow(first));
    if (first === firstUnread) rows.push(UNREAD_LINE);
    const isWanted = wantedSeq !== undefined && group.some(({ seq }) => seq === wantedSeq);
    rows.push(messageRow(previous, messages[at], isWanted, ...group));
  }
  return rows;
}
