export default {
  refused: 'Nền tảng đã từ chối tin nhắn này: {{message}}',
  refused_window: 'Đã quá thời hạn trả lời kể từ tin nhắn cuối của khách. “{{message}}”',
  refused_recipient: 'Khách đã chặn cửa hàng hoặc không thể nhận tin ở đây. “{{message}}”',
  refused_marketing: 'WhatsApp đang tạm ngừng gửi tin tiếp thị tới khách này. “{{message}}”',
  refused_file: 'Nền tảng không nhận tệp này. “{{message}}”',
  refused_template: 'WhatsApp hiện không nhận mẫu tin này. “{{message}}”',
  refused_rules:
    'TikTok giới hạn số tin và thời gian trả lời. Hãy chờ khách nhắn lại. “{{message}}”',
  refused_account:
    'Tài khoản của cửa hàng không gửi được tin. Hãy báo quản trị viên. “{{message}}”',
  tiktok_app_only: 'Chỉ có thể trả lời tin này trong ứng dụng TikTok',
  held_by_other_app:
    'Một ứng dụng khác đang trả lời cuộc trò chuyện này nên Messenger từ chối tin nhắn',
  control_refused:
    'Meta không chuyển giao cuộc trò chuyện này. Hãy nhờ quản trị viên cho phép ứng dụng này giành quyền kiểm soát trong phần định tuyến cuộc trò chuyện của Trang. Meta cho biết: {{reason}}',
  business_window_closed: 'Ở đây Telegram chỉ nhận trả lời trong 24 giờ sau tin nhắn của khách',
  business_chat_not_shared: 'Chủ tài khoản chưa chia sẻ cuộc trò chuyện này với bot',
  business_disconnected: 'Chủ tài khoản đã gỡ bot hoặc không cho bot trả lời',
  business_not_approved: 'Chủ tài khoản không còn được quản trị viên chấp thuận',
  owners_telegram_only: 'Chỉ bot Telegram mới có chủ tài khoản Business',
  owner_unknown: 'Không có ai tên "{{owner}}" đã gắn bot này; hãy nhập mã người dùng của họ',
  template_needs_photo: 'Mẫu này cần một ảnh',
  template_needs_video: 'Mẫu này cần một video MP4',
  template_needs_file: 'Mẫu này cần một tài liệu PDF',
  template_coupon_too_long: 'Mã giảm giá dài tối đa 20 ký tự',
};
