export const inbox = {
  search: 'Tìm theo tên hoặc số điện thoại',
  empty: 'Chưa có cuộc trò chuyện nào',
  emptyHint: 'Tin nhắn của khách sẽ hiện ở đây ngay khi đến.',
  unread: '{{count}} chưa đọc',
  assignedTo: 'Giao cho {{name}}',
  views: { mine: 'Của tôi', unassigned: 'Chưa giao', all: 'Tất cả' },
  statuses: { open: 'Đang mở', pending: 'Chờ khách', closed: 'Đã đóng' },
};

export const composer = { label: 'Tin nhắn', placeholder: 'Viết câu trả lời', send: 'Gửi' };
