export default {
  no_telegram_bot: 'Tổ chức của bạn chưa có bot Telegram. Hãy nhờ quản trị viên kết nối.',
  no_whatsapp_number: 'Tổ chức của bạn chưa có số WhatsApp. Hãy nhờ quản trị viên kết nối.',
  alerts_not_linked: 'Hãy liên kết WhatsApp hoặc Telegram trước.',
  alert_window_closed:
    'Hãy nhắn một tin bất kỳ tới số WhatsApp của cửa hàng trước, hoặc nhờ quản trị viên chọn mẫu tin cho cảnh báo.',
  alert_cap_reached:
    'Đã dùng hết số cảnh báo WhatsApp của hôm nay. Hãy nhắn một tin bất kỳ tới số của cửa hàng để nhận lại.',
  alert_cap_invalid: 'Giới hạn mỗi ngày là một số nguyên từ 0 đến 10.000.',
  alert_template_not_whatsapp: 'Chỉ tài khoản WhatsApp mới có mẫu tin cho cảnh báo.',
  alert_template_unfit:
    'Không có mẫu tin đã duyệt nào tên "{{name}}" dùng được cho cảnh báo. Mẫu chỉ được có chữ, với nhiều nhất một chỗ trống trong phần nội dung.',
};
