export const templateExtras = {
  headers: { photo: 'Ảnh', video: 'Video', file: 'Tài liệu' },
  choose: { photo: 'Chọn ảnh', video: 'Chọn video MP4', file: 'Chọn tệp PDF' },
  coupon: 'Mã giảm giá',
};

export const platform = {
  takeControl: 'Giành quyền và gửi',
  quoteFromElsewhere: 'Trả lời một tin ở cuộc trò chuyện khác',
};
