export const album = {
  previous: 'Ảnh trước',
  next: 'Ảnh sau',
  place: '{{place}} trên {{total}}',
};

export const staged = {
  title: 'Sắp gửi',
  remove: 'Bỏ {{name}}',
  earlier: 'Đưa {{name}} lên trước',
  later: 'Đưa {{name}} ra sau',
  adding: 'Đang thêm…',
  drop: 'Thả ảnh hoặc tệp vào đây',
  captionPlaceholder: 'Thêm chú thích…',
  savedTitle: 'Ảnh và tệp',
  addPhotos: 'Thêm ảnh',
  addFiles: 'Thêm tệp',
  count_other: '{{count}} tệp đính kèm',
  noReplies: 'Chưa có câu trả lời mẫu. Trưởng nhóm thêm trong Cài đặt.',
};

export const voice = {
  record: 'Ghi âm tin nhắn thoại',
  recording: 'Đang ghi âm',
  starting: 'Đang chờ micrô…',
  stop: 'Dừng ghi âm',
  discard: 'Bỏ bản ghi âm',
  send: 'Gửi tin nhắn thoại',
  noOgg: 'Cần iOS 18.4 trở lên. Hãy mở bằng ứng dụng như VLC, hoặc nghe trên máy tính.',
};

export const search = {
  messages: 'Tin nhắn',
  find: 'Tìm kiếm và tệp',
  words: 'Từ khóa hoặc tên tệp',
  shown: 'Hiển thị',
  photos: 'Ảnh',
  files: 'Tệp',
  noPhotos: 'Cuộc trò chuyện này chưa có ảnh',
  noFiles: 'Cuộc trò chuyện này chưa có tệp',
  more: 'Xem thêm',
  moreChats: 'Xem mọi cuộc trò chuyện',
  note: 'Ghi chú',
  team: 'Nhóm',
  offline: 'Cần có kết nối để tìm tin nhắn.',
  showInChat: 'Xem trong cuộc trò chuyện',
  loadingMore: 'Đang tải thêm tin nhắn',
};
