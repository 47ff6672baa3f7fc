export default {
  sheet_format_unknown: 'Hãy chọn csv hoặc xlsx',
  sheet_too_large: 'Tệp nhập tối đa {{limit}} MB. Hãy chia thành nhiều tệp.',
  sheet_too_long: 'Tệp nhập có tối đa {{limit}} dòng. Hãy chia thành nhiều tệp.',
  sheet_too_complex:
    'Tệp có quá nhiều dữ liệu. Hãy chỉ giữ trang tính khách hàng, hoặc chia nhỏ tệp.',
  sheet_unreadable: 'Đây không phải tệp .xlsx, hoặc tệp bị hỏng. Hãy lưu lại dạng .xlsx hoặc CSV.',
  sheet_old_or_locked:
    'Đây là tệp .xls cũ, hoặc tệp có mật khẩu. Hãy lưu dạng .xlsx không mật khẩu, hoặc CSV.',
  sheet_without_header:
    'Không tìm thấy dòng tiêu đề. Tệp phải là .xlsx hoặc CSV, gần đầu có một dòng ghi cột Tên và Số điện thoại (hoặc Name và Phone).',
  sheet_quote_open: 'Dòng {{row}} mở dấu ngoặc kép mà không đóng',
  too_many_to_export: 'Mỗi lần xuất tối đa {{limit}} đơn. Hãy chọn ít ngày hơn.',

  row_phone_missing: 'Không có số điện thoại',
  row_phone_invalid: '“{{value}}” không phải số điện thoại hợp lệ',
  row_phone_rounded:
    'Excel đã làm tròn số điện thoại thành {{value}} nên mất chữ số. Hãy định dạng cột là Text rồi nhập lại.',
  row_phone_doubtful: 'Số điện thoại {{value}} có thể thiếu hoặc thừa chữ số',
  row_letters_lost: 'Tên “{{value}}” bị mất chữ. Hãy lưu tệp dạng .xlsx hoặc CSV UTF-8.',
  row_too_wide: 'Dòng có nhiều ô hơn dòng tiêu đề. Hãy đặt ô chứa dấu phân cách trong ngoặc kép.',
};
