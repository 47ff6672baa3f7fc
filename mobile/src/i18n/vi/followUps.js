export const deal = {
  section: 'Cơ hội',
  none: 'Chưa có cơ hội nào',
  add: 'Thêm cơ hội',
  edit: 'Sửa cơ hội',
  amount: 'Số tiền ({{currency}})',
  stage: 'Giai đoạn',
  stages: { new: 'Mới', negotiating: 'Đang thương lượng', won: 'Thành công', lost: 'Thất bại' },
  expectedClose: 'Ngày dự kiến chốt',
  noneAtStage: 'Không có cơ hội nào ở giai đoạn này',
  addHint: 'Hãy thêm cơ hội từ trang khách hàng.',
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
  views: { mine: 'Của tôi', overdue: 'Quá hạn', today: 'Hôm nay' },
  noneIn: {
    mine: 'Bạn không còn việc nào',
    overdue: 'Không có việc quá hạn',
    today: 'Hôm nay không có việc đến hạn',
  },
  addHint: 'Hãy thêm công việc từ trang khách hàng.',
};
