export default {
  bad_signature: 'Chữ ký sai hoặc bị thiếu',
  bad_handshake: 'Mã xác minh không đúng',
  outcome_unknown: 'Có thể tin nhắn chưa được gửi đến',
  platform_unreachable: 'Không kết nối được với nền tảng',
  account_removed: 'Tài khoản này không còn được kết nối',
};
