export const common = {
  appName: 'Team Inbox',
  back: 'Quay lại',
  cancel: 'Hủy',
  close: 'Đóng',
  clearSearch: 'Xóa nội dung tìm',
  loading: 'Đang tải',
  noResults: 'Không có kết quả',
  offline: 'Bạn đang ngoại tuyến. Tin nhắn sẽ được gửi khi có kết nối.',
  retry: 'Thử lại',
  save: 'Lưu',
  showPassword: 'Hiện mật khẩu',
  hidePassword: 'Ẩn mật khẩu',
  today: 'Hôm nay',
  yesterday: 'Hôm qua',
};

export const tabs = {
  Inbox: 'Hộp thư',
  Contacts: 'Danh bạ',
  Orders: 'Đơn hàng',
  Board: 'Xếp hạng',
  Settings: 'Cài đặt',
};

export const deviceErrors = { unreachable: 'Không kết nối được máy chủ. Hãy kiểm tra mạng.' };
