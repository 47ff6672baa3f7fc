export const message = {
  sending: 'Đang gửi',
  sent: 'Đã gửi',
  failed: 'Gửi lỗi',
  unsupported: 'Không thể hiển thị loại tin nhắn này ở đây',
};
