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

export const deviceErrors = {
  storage_full: 'Bộ nhớ thiết bị đã đầy. Hãy để ứng dụng mở cho đến khi tin nhắn được gửi.',
  file_gone: 'Tệp không còn trên thiết bị này. Hãy bỏ tin nhắn này và đính kèm lại.',
  unreachable: 'Không kết nối được máy chủ. Hãy kiểm tra mạng.',
  camera_denied: 'Hãy cho phép Team Inbox dùng máy ảnh trong cài đặt điện thoại rồi thử lại.',
  microphone_denied: 'Hãy cho phép Team Inbox dùng micrô trong cài đặt điện thoại rồi thử lại.',
  microphone_blocked:
    'Micrô đang bị chặn. Hãy cho phép trong cài đặt trang, cạnh thanh địa chỉ, rồi thử lại.',
  microphone_missing: 'Không dùng được micrô. Hãy cắm micrô, hoặc đóng ứng dụng đang dùng nó.',
  microphone_insecure: 'Trình duyệt này chỉ ghi âm được ở địa chỉ https://.',
  file_not_picked: 'Không đính kèm được. Hãy thử lại hoặc chọn mục khác.',
  file_not_opened: 'Không mở được tệp. Hãy kiểm tra mạng rồi thử lại.',
  photo_not_read: 'Không đọc được ảnh này ở đây. Hãy chọn ảnh JPEG hoặc PNG.',
  photo_not_loaded: 'Không tải được ảnh cỡ đầy đủ.',
  video_not_played: 'Không phát được video này ở đây. Hãy mở dưới dạng tệp.',
};
