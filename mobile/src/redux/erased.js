import { createAction } from '@reduxjs/toolkit';

/** The payload is the ids of an erased customer and their chats. Slices drop what they hold of them. */
export const recordsErased = createAction('device/recordsErased');

export const mentionsAny = (text, ids) => ids.some((id) => text.includes(id));
