export const entry = {
  delete: 'Xóa',
  deleteTitle: 'Xóa “{{name}}”?',
};

export const teamwork = {
  whoIsAway: 'Ai đang vắng mặt',
  setAway: 'Đặt {{name}} là Vắng mặt',
  title: 'Hộp thư',
  away: 'Vắng mặt',
  awayMeaning: 'Cuộc trò chuyện mới và mở lại sẽ chuyển cho người khác',
  youAreAway: 'Bạn đang vắng mặt.',
  imBack: 'Tôi đã quay lại',
  roundRobin: 'Chia theo lượt',
  roundRobinMeaning: 'Chia cuộc trò chuyện mới và đang đợi cho nhân viên đang trực',
  reassign: 'Giao lại cuộc trò chuyện',
  reassignFrom: 'Cuộc trò chuyện của ai?',
  reassignTo: 'Giao các cuộc trò chuyện của {{name}} cho',
  nobodyHasChats: 'Không ai có cuộc trò chuyện chưa đóng.',
  chats_other: '{{count}} cuộc trò chuyện',
  move: 'Giao lại',
  moved_other: 'Đã giao lại {{count}} cuộc trò chuyện',
};

export const language = { title: 'Ngôn ngữ', device: 'Theo thiết bị' };
