export const deal = {
  section: 'Cơ hội',
  none: 'Chưa có cơ hội nào',
  add: 'Thêm cơ hội',
  edit: 'Sửa cơ hội',
  amount: 'Số tiền ({{currency}})',
  stage: 'Giai đoạn',
  stages: { new: 'Mới', negotiating: 'Đang thương lượng', won: 'Thành công', lost: 'Thất bại' },
  expectedClose: 'Ngày dự kiến chốt',
};

export const task = {
  section: 'Công việc',
  none: 'Chưa có công việc nào',
  add: 'Thêm công việc',
  edit: 'Sửa công việc',
  due: 'Hạn',
  reminder: 'Người phụ trách sẽ được nhắc vào lúc này.',
  past: 'Thời điểm này đã qua nên sẽ không có lời nhắc.',
  assignee: 'Người phụ trách',
  done: 'Đã xong',
  overdue: 'Quá hạn',
};
