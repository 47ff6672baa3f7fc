export const channelHealth = {
  titles: {
    reconnect: '{{channel}} cần được kết nối lại',
    consent: '{{channel}} chưa được kết nối',
    restricted: '{{channel}} đang từ chối tin trả lời',
    unreachable: 'Không liên lạc được với {{channel}}',
    moved: 'Số {{channel}} đã được chuyển đi',
    warning: 'Meta đã cảnh báo Trang {{channel}} của bạn',
    importing: 'Đang lấy các cuộc trò chuyện {{channel}} gần đây',
    removed: '{{channel}} đã bị ngắt kết nối',
  },
  details: {
    unreachable:
      'Tin nhắn đến và đi của {{name}} đang bị gián đoạn. Các trả lời đang chờ sẽ được gửi khi kết nối lại.',
    credentials: 'Không gửi được tin trả lời từ {{name}}. Hãy báo cho quản trị viên.',
    subscription: 'Tin nhắn gửi đến {{name}} có thể không về. Hãy báo cho quản trị viên.',
    consent: 'Chủ tài khoản {{name}} vẫn cần cấp quyền truy cập.',
    moved: '{{name}} nay thuộc tài khoản doanh nghiệp khác. Hãy báo cho quản trị viên.',
    warning: '{{name}} có thể bị chặn. Hãy báo cho quản trị viên. Meta cho biết: {{warning}}',
    importing_other: 'Đã lấy {{count}} cuộc trò chuyện từ {{name}}',
    removed: 'Bạn vẫn đọc được cuộc trò chuyện này, nhưng {{name}} không thể trả lời nữa.',
  },
};

export const outage = {
  failed_other: '{{count}} trả lời {{channel}} của {{name}} không gửi được do sự cố.',
  retryAll: 'Thử lại tất cả',
  question_other: 'Gửi lại {{count}} trả lời?',
  mayDouble_other: '{{count}} tin có thể đã đến nơi, khi đó khách sẽ nhận hai lần.',
  confirm: 'Gửi lại',
  retried_other: 'Đang gửi {{count}} trả lời',
};
