export default {
  bad_signature: 'Chữ ký sai hoặc bị thiếu',
  bad_handshake: 'Mã xác minh không đúng',
  outcome_unknown: 'Có thể tin nhắn chưa được gửi đến',
  platform_unreachable: 'Không kết nối được với nền tảng',
  discarded: 'Đã bỏ trước khi gửi',
  number_has_new_holder:
    'Số này hiện do người khác dùng. Hãy mở cuộc trò chuyện của họ và gộp hai hồ sơ nếu đó là cùng một người.',
  number_given_up:
    'Số của cuộc trò chuyện này nay thuộc về khách hàng khác. Hãy bắt đầu cuộc trò chuyện mới từ trang khách hàng.',
  account_removed: 'Tài khoản này không còn được kết nối',
};
