export default {
  time_invalid: 'Hãy nhập giờ, ví dụ 08:30',
  too_many_spans: 'Mỗi ngày có tối đa 4 khung giờ',
  holiday_invalid: 'Hãy nhập ngày nghỉ theo dạng 2027-02-06',
  too_many_holidays: 'Có tối đa 366 ngày nghỉ',
  away_reply_required: 'Hãy viết tin trả lời ngoài giờ, hoặc tắt nó đi',
  away_reply_too_long: 'Tin trả lời ngoài giờ dài tối đa 1.000 ký tự',
  answer_time_invalid: 'Thời hạn trả lời từ 1 phút đến 1 tuần, tính bằng phút',
};
