export const savedReplies = {
  title: 'Câu trả lời mẫu',
  empty: 'Chưa có câu trả lời mẫu',
  emptyHint: 'Lưu một lần, cả nhóm chỉ cần gõ / khi trả lời là tìm thấy.',
  add: 'Thêm câu trả lời mẫu',
  edit: 'Sửa câu trả lời mẫu',
  shortcut: 'Từ tắt',
  shortcutHint: 'Một từ, gõ sau dấu / khi trả lời',
  text: 'Nội dung',
  textHint: '{{slot}} sẽ được thay bằng tên khách',
  deleteText: 'Cả nhóm sẽ không tìm thấy câu này nữa.',
};
