/** So that a year's sales are joined to their chats without reading each chat's `entries`. */
export async function up({ index }) {
  await index('chatFiguresOfSales', 'chatFigures', ['id', 'channel', 'startedAt', 'firstAgentId']);
}
