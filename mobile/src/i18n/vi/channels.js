export const channelHealth = {
  titles: {
    reconnect: '{{channel}} cần được kết nối lại',
    consent: '{{channel}} chưa được kết nối',
    restricted: '{{channel}} đang từ chối tin trả lời',
    unreachable: 'Không liên lạc được với {{channel}}',
    removed: '{{channel}} đã bị ngắt kết nối',
  },
  details: {
    credentials: 'Không gửi được tin trả lời từ {{name}}. Hãy báo cho quản trị viên.',
    subscription: 'Tin nhắn gửi đến {{name}} có thể không về. Hãy báo cho quản trị viên.',
    consent: 'Chủ tài khoản {{name}} vẫn cần cấp quyền truy cập.',
    removed: 'Bạn vẫn đọc được cuộc trò chuyện này, nhưng {{name}} không thể trả lời nữa.',
  },
};
