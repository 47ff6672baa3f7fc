export default {
  text_required: 'Hãy viết tin nhắn trước',
  text_too_long: 'Kênh này nhận tối đa {{limit}} ký tự mỗi tin nhắn',
  not_failed: 'Chỉ gửi lại được tin nhắn bị lỗi',
};
