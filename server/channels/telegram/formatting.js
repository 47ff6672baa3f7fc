// Telegram's formatting as plain words, which is all that a bubble shows.
import { listOf } from '../fields.js';

const joined = (parts, between) => parts.filter(Boolean).join(between);
const withAddress = (words, url) => (url && url !== words ? `${words} (${url})` : words);

/** A text in which each link that hides behind words is followed by its address. */
export function withLinks(text, entities) {
  if (typeof text !== 'string') return text;
  const endOf = ({ offset, length }) => offset + length;
  return listOf(entities)
    .filter((entity) => entity?.type === 'text_link')
    .sort((one, other) => endOf(other) - endOf(one))
    .reduce((whole, link) => {
      const [start, end] = [link.offset, endOf(link)];
      return (
        whole.slice(0, start) + withAddress(whole.slice(start, end), link.url) + whole.slice(end)
      );
    }, text);
}

function wordsOf(rich) {
  if (typeof rich === 'string' || !rich) return rich ?? '';
  if (Array.isArray(rich)) return rich.map(wordsOf).join('');
  const words = wordsOf(rich.text ?? rich.alternative_text ?? rich.expression ?? rich.button);
  return withAddress(words, rich.url ?? rich.email_address ?? rich.phone_number);
}

function lineOfItem({ label, has_checkbox: hasBox, is_checked: isChecked, blocks }) {
  return joined([hasBox ? `[${isChecked ? 'x' : ' '}]` : label, wordsOfBlocks(blocks)], ' ');
}

/** By its fields rather than its type, so that a kind of block that is new keeps its words. */
const linesOfBlock = (block) => [
  wordsOf(block.summary),
  wordsOf(block),
  ...listOf(block.items).map(lineOfItem),
  ...listOf(block.cells).map((row) => row.map(wordsOf).join(' | ')),
  wordsOfBlocks(block.blocks),
  ...listOf(block.buttons).map(wordsOf),
  block.location && `${block.location.latitude}, ${block.location.longitude}`,
  wordsOf(block.caption),
  wordsOf(block.credit ?? block.caption?.credit),
];

export const wordsOfBlocks = (blocks) => joined(listOf(blocks).flatMap(linesOfBlock), '\n');

/** Every block of a rich message, those inside others included. */
export const allBlocks = (blocks) =>
  listOf(blocks).flatMap((block) => [block, ...allBlocks(block.blocks), ...allBlocks(block.items)]);
