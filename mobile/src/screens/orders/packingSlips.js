import { itemLine, totalOf } from '../../../../rules/orders.js';

const STYLE = `
  @page { margin: 6mm; }
  body { margin: 0; font: 12pt/1.4 sans-serif; }
  article { margin-bottom: 6mm; padding: 5mm; border: 1px dashed; break-inside: avoid; }
  h1, p { margin: 0 0 2mm; white-space: pre-line; overflow-wrap: anywhere; }
  h1 { display: flex; justify-content: space-between; font-size: 14pt; }
  table { width: 100%; margin-bottom: 2mm; border-top: 1px solid; }
  td + td { text-align: right; white-space: nowrap; }
  /* As a footer, the total would be printed again on each page of a long slip. */
  tfoot { display: table-row-group; font-weight: bold; }`;

const escaped = (text) =>
  String(text ?? '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const row = (...cells) => `<tr>${cells.map((cell) => `<td>${escaped(cell)}</td>`).join('')}</tr>`;

/** A page to print, with a slip to cut out for each order. */
export function packingSlips(orders, { shop, t, money, phone }) {
  const slip = ({ number, status, recipient, items, total, deliveryNote }) => `
    <article>
      <h1>
        <span>${escaped(t(status === 'active' ? 'orders.numbered' : 'orders.numberCancelled', { number }))}</span>
        <span>${escaped(shop)}</span>
      </h1>
      <p><b>${escaped([recipient.name, phone(recipient.phoneE164)].filter(Boolean).join(' · '))}</b></p>
      <p>${escaped(recipient.address)}</p>
      <table>
        ${items.map((item) => row(itemLine(item), money(totalOf([item])))).join('')}
        <tfoot>${row(t('orders.total'), money(total))}</tfoot>
      </table>
      <p>${escaped(deliveryNote)}</p>
    </article>`;

  const title = escaped(t('courier.slipsTitle'));
  return `<!doctype html><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>${orders.map(slip).join('')}`;
}
