export const push = {
  newMessage: 'Tin nhắn mới',
  late: 'Khách đã đợi quá thời hạn trả lời. Xem mục Trễ hạn trong Hộp thư để biết còn ai khác.',
  assigned: 'Đã giao cho bạn',
  mentioned: 'Bạn được nhắc đến trong một ghi chú',
  mentionedIn: 'Ghi chú: {{text}}',
  summary_other: '{{count}} cuộc trò chuyện đang chờ bạn',
  taskDue: 'Một công việc đã đến hạn',
  followUp: 'Liên hệ lại với {{name}}',
  reply: 'Trả lời',
  replyHint: 'Trả lời khách',
  send: 'Gửi',
  unsent: 'Câu trả lời của bạn chưa được gửi',
  unsentTo: 'Tin bạn trả lời {{name}} có thể chưa đến nơi. Mở cuộc trò chuyện để xem lý do.',
  unsentOffline: 'Tin sẽ được gửi khi ứng dụng kết nối lại với máy chủ.',
  channels: { chats: 'Cuộc trò chuyện', reminders: 'Nhắc việc' },

  title: 'Thông báo',
  everywhere: 'Trên mọi thiết bị của bạn',
  needsConnection: 'Cần có kết nối để thay đổi',
  notSaved: 'Chưa lưu được. {{reason}}',
  switches: {
    pushEnabled: 'Nhận thông báo',
    mine: 'Tin nhắn của khách tôi phụ trách',
    unassigned: 'Tin nhắn chưa ai nhận',
    assigned: 'Cuộc trò chuyện được giao cho tôi',
    mention: 'Khi được nhắc đến',
    reminder: 'Nhắc việc',
    hideText: 'Ẩn nội dung tin nhắn',
  },
  sound: 'Âm báo',
  soundDetail: 'Trên trình duyệt này, khi ứng dụng đang mở',

  allow: 'Cho phép',
  notNow: 'Để sau',
  openSettings: 'Mở cài đặt',
  permission: {
    unasked: 'Nhận thông báo khi khách nhắn tin.',
    denied: 'Điện thoại này đang chặn thông báo. Ứng dụng vẫn cập nhật khi đang mở.',
    deniedInBrowser:
      'Trình duyệt này đang chặn thông báo. Hãy cho phép trong phần cài đặt trang, cạnh thanh địa chỉ. Ứng dụng vẫn cập nhật khi đang mở.',
    unsupported:
      'Trình duyệt này không thể hiện thông báo ở đây. Ứng dụng vẫn cập nhật khi đang mở.',
  },

  stay: {
    title: 'Giữ kết nối',
    detail: 'Tin nhắn đến ngay. Tốn thêm một chút pin.',
    question: 'Giữ kết nối?',
    explanation:
      'Team Inbox tiếp tục chạy nền để bạn nhận tin của khách ngay lập tức. Ứng dụng hiện một thông báo im lặng và tốn thêm một chút pin.',
    accept: 'Bật',
    running: 'Đang chờ tin của khách',
  },
  obstacles: {
    battery: 'Tối ưu hóa pin',
    batteryDetail: 'Hãy tắt cho Team Inbox, nếu không Android có thể ngắt kết nối.',
    maker: 'Giới hạn chạy nền',
    makerDetail: 'Máy này có giới hạn riêng. Hãy cho Team Inbox tự khởi động và chạy nền.',
    alarms: 'Nhắc việc đúng giờ',
    alarmsDetail: 'Hãy cho phép chuông báo và lời nhắc, nếu không lời nhắc có thể đến muộn.',
  },
};
