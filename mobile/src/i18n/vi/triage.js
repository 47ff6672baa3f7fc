export const needs = {
  title: 'Việc cần xử lý',
  names: {
    waiting: 'Đang đợi',
    late: 'Trễ hạn',
    unread: 'Chưa đọc',
    notSent: 'Chưa gửi',
    mention: 'Nhắc bạn',
  },
  empty: {
    waiting: 'Không có khách nào đang đợi',
    late: 'Không có khách nào đợi quá lâu',
    unread: 'Đã đọc hết',
    notSent: 'Không có tin nào gửi lỗi',
    mention: 'Không có lời nhắc mới',
    mine: 'Bạn chưa phụ trách cuộc trò chuyện nào',
    unassigned: 'Mọi cuộc trò chuyện đều có người phụ trách',
  },
};

export const triage = {
  close: 'Đóng',
  closeChat: 'Đóng cuộc trò chuyện',
  sendAndClose: 'Gửi và đóng',
  closed: 'Đã đóng: {{name}}',
  undo: 'Hoàn tác',
  spamIsSilent: 'Đây là tin rác. Nếu họ trả lời, sẽ không ai được báo.',
  letBackIn: 'Bỏ đánh dấu',
  presence: {
    on: 'Đang trực',
    alerts: 'Đang trực, qua cảnh báo điện thoại',
    away: 'Vắng mặt',
    off: 'Ngoại tuyến',
  },
  waitingFor: '{{amount}} khách đang đợi',
};

export const selection = {
  start: 'Chọn nhiều cuộc trò chuyện',
  end: 'Thôi chọn',
  all: 'Chọn hết đang hiện',
  count: 'Đã chọn {{amount}}',
  actions: { assign: 'Phân công', label: 'Gắn nhãn', snooze: 'Tạm ẩn', close: 'Đóng' },
  done: {
    assign: 'Đã phân công {{count}}',
    label: 'Đã đổi nhãn {{count}}',
    snooze: 'Đã tạm ẩn {{count}}',
    close: 'Đã đóng {{count}}',
  },
  refused: '{{done}}, còn {{amount}} chưa đổi được',
};

export const forYou = {
  title: 'Dành cho bạn',
  withCount: 'Dành cho bạn, {{amount}} mục mới',
  empty: 'Không có gì cho bạn',
  emptyHint: 'Lời nhắc, bàn giao, tin gửi lỗi và công việc đến hạn sẽ hiện ở đây.',
  markAllSeen: 'Đánh dấu đã xem lời nhắc và bàn giao',
  late_other: '{{count}} cuộc trò chuyện đã trễ hạn',
  kinds: {
    mention: '{{actor}} nhắc đến bạn trong cuộc trò chuyện với {{name}}',
    handover: '{{actor}} chuyển cho bạn cuộc trò chuyện với {{name}}',
    notSent: 'Tin bạn trả lời {{name}} gửi không được',
    task: 'Công việc với {{name}}',
  },
  states: { mention: 'Mới', handover: 'Mới', notSent: 'Chưa gửi', task: 'Đến hạn' },
};

export const hours = {
  title: 'Giờ mở cửa',
  meaning: 'Cùng ngày nghỉ, tin trả lời ngoài giờ và thời hạn trả lời',
  saved: 'Đã lưu giờ mở cửa',
  weekly: 'Giờ trong tuần',
  weeklyMeaning: 'Nếu không đặt, cửa hàng luôn mở, trừ ngày nghỉ',
  days: {
    mon: 'Thứ Hai',
    tue: 'Thứ Ba',
    wed: 'Thứ Tư',
    thu: 'Thứ Năm',
    fri: 'Thứ Sáu',
    sat: 'Thứ Bảy',
    sun: 'Chủ Nhật',
  },
  closed: 'Nghỉ',
  from: 'Mở cửa',
  to: 'Đóng cửa',
  nextDay: 'Ngày hôm sau',
  addSpan: 'Thêm khung giờ {{day}}',
  removeSpan: 'Bỏ khung giờ này của {{day}}',
  copyMonday: 'Dùng giờ này cho mọi ngày',
  holidays: 'Ngày nghỉ',
  closedOn: 'Nghỉ cả ngày',
  addHoliday: 'Thêm ngày nghỉ',
  removeHoliday: 'Bỏ {{day}}',
  awayReply: 'Trả lời ngoài giờ',
  awayReplyMeaning: 'Gửi một lần cho mỗi khách nhắn tin khi cửa hàng đóng cửa',
  awayText: 'Nội dung khách nhận',
  suggestedReply: 'Đây là tin nhắn tự động. Cửa hàng đang đóng cửa và sẽ trả lời bạn khi mở cửa.',
  answerWithin: 'Thời hạn trả lời',
  answerWithinMeaning:
    'Khách đợi lâu hơn trong giờ mở cửa sẽ được đánh dấu trễ hạn, và trưởng nhóm được báo.',
  noLimit: 'Không đặt',
  minutes: '{{amount}} phút',
  hours: '{{amount}} giờ',
  turns: 'Ai được chia lượt',
};

export const panes = {
  details: 'Chi tiết',
  lower: 'Xem cả cuộc trò chuyện',
  raise: 'Xem lại chi tiết',
  chooseCustomer: 'Chọn một khách hàng',
  chooseOrder: 'Chọn một đơn hàng',
};

export const tables = { source: 'Nguồn', items: 'Mặt hàng', saved: 'Lưu lúc' };

export const shortcuts = {
  title: 'Phím tắt',
  singleKeys: 'Phím tắt một phím',
  singleKeysMeaning: 'Dùng được khi con trỏ không ở trong ô nhập',
  names: {
    next: 'Cuộc trò chuyện sau',
    previous: 'Cuộc trò chuyện trước',
    search: 'Tìm kiếm',
    reply: 'Trả lời',
    note: 'Viết ghi chú',
    assign: 'Phân công',
    close: 'Đóng và sang khách đang đợi tiếp theo',
    sendAndClose: 'Gửi và đóng',
    leaveField: 'Rời ô nhập',
    help: 'Danh sách này',
  },
};
