export default {
  name_required: 'Hãy nhập tên',
  name_too_long: 'Tên dài tối đa 80 ký tự',
  phone_invalid: 'Hãy nhập số điện thoại hợp lệ',
};
