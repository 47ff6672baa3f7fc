export default {
  organization: {
    code: 'Mã đăng nhập: {{code}}',
    name: 'Tên cửa hàng',
    country: 'Quốc gia',
    timezone: 'Múi giờ',
    currency: 'Tiền tệ',
    requireTwoStep: 'Bắt buộc đăng nhập hai bước',
    hints: {
      country: 'Hai chữ cái, ví dụ VN. Dùng cho số điện thoại nhập không có dấu +.',
      timezone: 'Ví dụ Asia/Ho_Chi_Minh. Ngày và tháng được tính theo múi giờ này.',
      currency: 'Ba chữ cái, ví dụ VND hoặc USD.',
      requireTwoStep: 'Ai chưa bật sẽ bị đăng xuất và thiết lập khi đăng nhập lại.',
    },
    currencyTitle: 'Đổi tiền tệ sang {{currency}}?',
    currencyText: 'Số tiền bằng {{currency}} không được quy đổi mà giữ nguyên con số.',
  },
  backup: {
    title: 'Sao lưu',
    lastGood: 'Bản sao lưu tốt gần nhất: {{time}}',
    none: 'Chưa có bản sao lưu',
    daily: 'Máy chủ tự sao lưu mỗi ngày.',
    unscheduled:
      'Chưa bật sao lưu hằng ngày. Hãy đặt BACKUP_DIR và BACKUP_PASSPHRASE trên máy chủ.',
    failed: 'Lần sao lưu lúc {{time}} thất bại. Xem nhật ký máy chủ để biết lý do.',
  },
};
