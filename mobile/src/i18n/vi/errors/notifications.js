export default {
  no_telegram_bot: 'Tổ chức của bạn chưa có bot Telegram. Hãy nhờ quản trị viên kết nối.',
};
