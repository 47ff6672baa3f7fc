export const labels = {
  title: 'Nhãn',
  one: 'Nhãn',
  done: 'Xong',
  empty: 'Chưa có nhãn nào',
  emptyHint: 'Nhãn giúp chia cuộc trò chuyện thành nhóm, như Khách sỉ hay Khiếu nại.',
  askLead: 'Trưởng nhóm có thể thêm nhãn trong Cài đặt.',
  add: 'Thêm nhãn',
  edit: 'Sửa nhãn',
  name: 'Tên',
  tone: 'Màu',
  tones: { cyan: 'Xanh lam', green: 'Xanh lá', orange: 'Cam', rose: 'Hồng', grey: 'Xám' },
  deleteText: 'Nhãn sẽ được gỡ khỏi mọi cuộc trò chuyện.',
};
