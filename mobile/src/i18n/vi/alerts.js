export const alerts = {
  title: 'Khi điện thoại đang khóa',
  reached: 'Bạn sẽ được báo qua {{channel}}.',
  reachedUntil:
    'Bạn sẽ được báo qua {{channel}} đến {{time}}. Mỗi tin bạn gửi tới số của cửa hàng cho thêm 24 giờ.',
  reachedByApp: 'Bạn sẽ được báo, miễn là điện thoại Android của bạn còn giữ kết nối.',
  notReached: 'Bạn sẽ không được báo.',
  obstacles: {
    signedOut: 'Hãy đăng nhập lại.',
    notificationsOff: 'Thông báo cho các cuộc trò chuyện của bạn đang tắt.',
    away: 'Cảnh báo tạm dừng khi bạn vắng mặt.',
    notLinked: 'Còn thiếu một bước.',
    noChannel: 'Hãy nhờ quản trị viên kết nối số WhatsApp hoặc bot Telegram của cửa hàng.',
    accountProblem: 'Tài khoản {{channel}} của cửa hàng không gửi được tin. Hãy báo quản trị viên.',
    windowClosed:
      'Hãy nhắn tới số WhatsApp của cửa hàng để nhận cảnh báo thêm 24 giờ, hoặc nhờ quản trị viên chọn mẫu tin.',
    capReached:
      'Đã dùng hết số cảnh báo WhatsApp của hôm nay. Hãy nhắn tới số của cửa hàng để nhận lại.',
    lastFailed: '{{channel}} không chuyển được cảnh báo gần nhất: {{reason}}',
  },
  steps: {
    turnOn: 'Bật thông báo',
    stay: 'Bật Giữ kết nối',
    link: 'Liên kết {{channel}}',
    write: 'Nhắn cho cửa hàng',
  },

  telegram: {
    title: 'Cảnh báo qua Telegram',
    orSend: 'Mở Telegram rồi nhấn Start, hoặc gửi mã này cho {{to}}:',
  },
  whatsapp: {
    title: 'Cảnh báo qua WhatsApp',
    orSend: 'Mở WhatsApp rồi nhấn Gửi, hoặc gửi mã này tới {{to}}:',
  },
  detail: 'Nhận tin trên {{channel}} của bạn khi bạn lỡ thông báo',
  instead: 'Chuyển sang nhận cảnh báo trên {{channel}}',
  explanation:
    'Khi bạn lỡ một thông báo, cửa hàng sẽ nhắn vào {{channel}} của bạn. Cảnh báo không trích lời khách và tạm dừng khi bạn vắng mặt.',
  open: 'Mở {{channel}}',
  scan: 'Quét bằng máy ảnh của điện thoại',
  worksUntil: 'Dùng được một lần, đến {{time}}',
  newCode: 'Lấy mã mới',
  linkedTo: 'Đã liên kết với {{name}}',
  done: 'Xong',
  unlink: 'Hủy liên kết',
  unlinkQuestion: 'Hủy liên kết {{channel}}?',
  unlinkText: 'Cảnh báo sẽ không được gửi đến {{channel}} của bạn nữa.',

  test: 'Gửi thử cho tôi',
  testBody: 'Đây là tin thử. Thông báo sẽ hiện ở đây.',
  testSent: 'Tin thử đang được gửi đến {{channel}} của bạn.',
  testShown: 'Đã hiện một thông báo thử trên thiết bị này.',
  testBlocked: 'Thiết bị này chưa cho phép thông báo.',

  team: {
    title: 'Ai sẽ được báo',
    all: 'Mọi người trong nhóm',
    unreached: 'Không được báo: {{names}}',
    yes: 'Được báo',
    no: 'Không được báo',
    obstacles: {
      signedOut: 'Chưa đăng nhập trên máy nào',
      notificationsOff: 'Đã tắt thông báo',
      away: 'Đang vắng mặt',
      notLinked: 'Chưa liên kết cảnh báo và không có điện thoại giữ kết nối',
      accountProblem: 'Tài khoản của cửa hàng không gửi được tin',
      windowClosed: 'Cảnh báo WhatsApp cần mẫu tin do quản trị viên chọn',
      capReached: 'Đã dùng hết số cảnh báo WhatsApp của hôm nay',
      lastFailed: 'Cảnh báo gần nhất không đến nơi',
    },
  },
};
