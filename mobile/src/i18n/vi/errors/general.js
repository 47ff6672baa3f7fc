export default {
  invalid_input: 'Dữ liệu không hợp lệ: {{problem}}',
  invalid_cursor: 'Con trỏ trang không hợp lệ',
  not_found: 'Không tìm thấy',
  no_web_build: 'Chưa dựng ứng dụng web; hãy chạy: npm run build',
  too_many_requests: 'Quá nhiều yêu cầu. Hãy thử lại sau {{retryAfter}} giây.',
  too_large: 'Nội dung quá lớn, không gửi được',
  too_many_frames: 'Gửi quá nhiều cùng lúc. Hãy gửi lại sau giây lát.',
  events_expired: 'Các sự kiện đó không còn được lưu; hãy tải lại danh sách',
  server_error: 'Máy chủ gặp lỗi. Hãy thử lại.',
};
