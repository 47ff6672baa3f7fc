export const conversation = {
  earlierNotHere:
    'Các tin nhắn trước đó không có trên thiết bị này. Chúng sẽ được tải khi có mạng.',
  sameNumber: '{{name}} cũng có số này. Số có thể đã đổi chủ.',
  samePerson: 'Đây có phải cùng một người không?',
  customerPage: 'Trang khách hàng của {{name}}',
  newOrder: 'Tạo đơn',
  more: 'Tùy chọn cuộc trò chuyện',
  newMessages: 'Tin nhắn mới',
  toNewest: 'Đến tin mới nhất',
  markUnread: 'Đánh dấu chưa đọc',
  markSpam: 'Đánh dấu tin rác',
  spamMeaning: 'Luôn đóng và không báo, dù họ nhắn gì',
  notSpam: 'Không phải tin rác',
};

export const composer = {
  shortcutQuestion: 'Gửi “{{text}}” cho khách?',
  shortcutText:
    'Nội dung này giống phím tắt của một trả lời mẫu, và khách sẽ nhận đúng như bạn gõ.',
  sendAsTyped: 'Vẫn gửi',
  label: 'Tin nhắn',
  placeholder: 'Trả lời…',
  send: 'Gửi',
  kind: 'Loại nội dung',
  kinds: { message: 'Trả lời', note: 'Ghi chú' },
  noteLabel: 'Ghi chú cho nhóm',
  notePlaceholder: 'Ghi chú (@ nhắc tên)',
  addNote: 'Ghi lại',
  colleaguesChat: '{{name}} đang phụ trách cuộc trò chuyện này',
  ownerStays: 'Câu trả lời của bạn sẽ đến khách, và {{name}} vẫn là người phụ trách.',
  sendReply: 'Gửi trả lời',
};

export const presence = {
  viewing: '{{name}} đang xem',
  viewingWithOthers: '{{name}} +{{others}} đang xem',
  typing: '{{name}} đang soạn…',
  typingWithOthers: '{{name}} +{{others}} đang soạn…',
};

export const notes = { title: 'Ghi chú · khách không nhìn thấy', mentionsYou: 'Nhắc đến bạn' };

export const held = {
  reason: '{{name}} đã trả lời trước nên tin của bạn chưa được gửi.',
  sendAnyway: 'Vẫn gửi',
  discard: 'Bỏ',
  notice: 'Tin bạn trả lời {{name}} chưa được gửi: đồng nghiệp đã xử lý trước.',
  aCustomer: 'một khách hàng',
  review: 'Xem lại',
};

export const history = {
  resent: 'Trả lời bị lỗi ở đây đã được gửi lại bên dưới',
  discarded: 'Một trả lời đã bị bỏ',
  newNumber: 'Khách đã đổi số; hai cuộc trò chuyện đã được gộp lại',
  colleague: 'Một đồng nghiệp',
  took: '{{actor}} đã nhận cuộc trò chuyện',
  tookOver: '{{actor}} đã nhận thay {{former}}',
  handedOff: '{{actor}} đã bàn giao cho {{assignee}}',
  assigned: '{{actor}} đã giao cho {{assignee}}',
  released: '{{actor}} đã trả lại cuộc trò chuyện',
  unassigned: '{{actor}} đã bỏ giao cho {{former}}',
  backlog: 'Chia theo lượt cho {{assignee}}, từ hàng chờ',
  late: 'Trễ hạn: chưa trả lời sau {{minutes}} phút',
  turn: 'Đã giao cho {{assignee}} theo lượt',
  away: 'Bỏ giao vì {{former}} đang vắng',
  disabled: 'Bỏ giao vì {{former}} không còn quyền truy cập',
  open: '{{actor}} đã mở lại cuộc trò chuyện',
  pending: '{{actor}} đã chuyển sang Chờ khách',
  closed: '{{actor}} đã đóng cuộc trò chuyện',
  reopened: 'Mở lại vì khách nhắn tin',
  snoozed: '{{actor}} đã tạm ẩn đến khi khách nhắn',
  snoozedUntil: '{{actor}} đã tạm ẩn đến {{until}}',
  undelivered: 'Mở lại vì có tin trả lời gửi không thành công',
  woke: 'Hết thời gian tạm ẩn',
  spam: '{{actor}} đã đánh dấu tin rác',
  notSpam: '{{actor}} đã bỏ đánh dấu tin rác',
};

export const assign = {
  title: 'Giao',
  take: 'Nhận',
  me: '{{name}} (bạn)',
  note: 'Ghi chú (không bắt buộc)',
  handOff: 'Bàn giao',
  ownerOrLead: 'Chỉ người phụ trách hoặc trưởng nhóm mới giao lại được cuộc trò chuyện này.',
  takeFirst: 'Hãy nhận cuộc trò chuyện trước rồi mới bàn giao cho đồng nghiệp.',
};

export const status = {
  title: 'Trạng thái',
  meanings: {
    open: 'Cần nhóm xử lý',
    pending: 'Đang chờ khách trả lời',
    closed: 'Đã xong; mở lại nếu khách nhắn',
  },
};

export const snooze = {
  title: 'Tạm ẩn',
  meaning: 'Ẩn khỏi danh sách đến giờ hẹn, hoặc đến khi khách nhắn',
  until: 'Đến {{time}}',
  untilReply: 'Đến khi khách nhắn',
  other: 'Thời điểm khác',
  times: {
    hour: 'Trong 1 giờ',
    later: 'Trong 3 giờ',
    tomorrow: 'Đến ngày mai',
    nextWeek: 'Đến tuần sau',
  },
};
