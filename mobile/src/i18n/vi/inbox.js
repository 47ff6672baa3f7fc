export const inbox = {
  search: 'Tìm theo tên hoặc số điện thoại',
  empty: 'Chưa có cuộc trò chuyện nào',
  emptyHint: 'Tin nhắn của khách sẽ hiện ở đây ngay khi đến.',
  allDone: 'Đã xử lý hết',
  allDoneHint: 'Để xem các cuộc trò chuyện đã đóng hoặc tạm ẩn, hãy đổi trạng thái ở trên.',
  choose: 'Chọn một cuộc trò chuyện',
  unread: '{{count}} chưa đọc',
  draft: 'Nháp',
  notSent: 'Chưa gửi',
  assignedTo: 'Giao cho {{name}}',
  views: { mine: 'Của tôi', unassigned: 'Chưa giao', all: 'Tất cả' },
  statuses: {
    active: 'Đang xử lý',
    open: 'Đang mở',
    pending: 'Chờ khách',
    snoozed: 'Tạm ẩn',
    closed: 'Đã đóng',
    spam: 'Tin rác',
    any: 'Mọi trạng thái',
  },
  waiting: {
    now: 'Đang đợi',
    minutes: 'Đợi {{amount}} phút',
    hours: 'Đợi {{amount}} giờ',
    days: 'Đợi {{amount}} ngày',
  },
};

export const filters = {
  title: 'Lọc và sắp xếp',
  view: 'Cuộc trò chuyện của ai',
  status: 'Hiển thị',
  activeMeaning: 'Đang mở và Chờ khách, trừ mục tạm ẩn',
  any: 'Tất cả',
  clear: 'Bỏ bộ lọc',
  remove: 'Bỏ lọc: {{name}}',
  groups: { sort: 'Sắp xếp theo', channel: 'Kênh', labelId: 'Nhãn', assigneeId: 'Người phụ trách' },
  sorts: { latest: 'Mới nhất', waiting: 'Đợi lâu nhất' },
};

export const conversation = {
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
  label: 'Tin nhắn',
  placeholder: 'Trả lời (/ chọn mẫu)',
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
  notice: 'Tin bạn trả lời {{name}} chưa được gửi: đồng nghiệp đã trả lời trước.',
  aCustomer: 'một khách hàng',
  review: 'Xem lại',
};

export const history = {
  colleague: 'Một đồng nghiệp',
  took: '{{actor}} đã nhận cuộc trò chuyện',
  tookOver: '{{actor}} đã nhận thay {{former}}',
  handedOff: '{{actor}} đã bàn giao cho {{assignee}}',
  assigned: '{{actor}} đã giao cho {{assignee}}',
  released: '{{actor}} đã trả lại cuộc trò chuyện',
  unassigned: '{{actor}} đã bỏ giao cho {{former}}',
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

export const labels = {
  title: 'Nhãn',
  one: 'Nhãn',
  done: 'Xong',
  empty: 'Chưa có nhãn nào',
  emptyHint: 'Nhãn giúp chia cuộc trò chuyện thành nhóm, như Khách sỉ hay Khiếu nại.',
  askLead: 'Trưởng nhóm có thể thêm nhãn trong Cài đặt.',
  add: 'Thêm nhãn',
  edit: 'Sửa nhãn',
  name: 'Tên',
  tone: 'Màu',
  tones: { cyan: 'Xanh lam', green: 'Xanh lá', orange: 'Cam', rose: 'Hồng', grey: 'Xám' },
  deleteText: 'Nhãn sẽ được gỡ khỏi mọi cuộc trò chuyện.',
};

export const savedReplies = {
  title: 'Câu trả lời mẫu',
  empty: 'Chưa có câu trả lời mẫu',
  emptyHint: 'Lưu một lần, cả nhóm chỉ cần gõ / khi trả lời là tìm thấy.',
  add: 'Thêm câu trả lời mẫu',
  edit: 'Sửa câu trả lời mẫu',
  shortcut: 'Từ tắt',
  shortcutHint: 'Một từ, gõ sau dấu / khi trả lời',
  text: 'Nội dung',
  textHint: '{{slot}} sẽ được thay bằng tên khách',
  deleteText: 'Cả nhóm sẽ không tìm thấy câu này nữa.',
};

export const entry = {
  delete: 'Xóa',
  deleteTitle: 'Xóa “{{name}}”?',
};

export const teamwork = {
  title: 'Hộp thư',
  away: 'Vắng mặt',
  awayMeaning: 'Cuộc trò chuyện mới và mở lại sẽ chuyển cho người khác',
  youAreAway: 'Bạn đang vắng mặt.',
  imBack: 'Tôi đã quay lại',
  roundRobin: 'Chia theo lượt',
  roundRobinMeaning: 'Chia cuộc trò chuyện mới cho nhân viên đang kết nối và không vắng mặt',
  reassign: 'Giao lại cuộc trò chuyện',
  reassignFrom: 'Cuộc trò chuyện của ai?',
  reassignTo: 'Giao các cuộc trò chuyện của {{name}} cho',
  nobodyHasChats: 'Không ai có cuộc trò chuyện chưa đóng.',
  chats_other: '{{count}} cuộc trò chuyện',
  move: 'Giao lại',
  moved_other: 'Đã giao lại {{count}} cuộc trò chuyện',
};
