export default {
  invalid_credentials: 'Sai mã tổ chức, e-mail hoặc mật khẩu',
  sign_in_required: 'Hãy đăng nhập lại',
  account_disabled: 'Quyền truy cập của bạn đã bị thu hồi',
  code_required: 'Hãy nhập mã tổ chức',
  email_invalid: 'Hãy nhập địa chỉ e-mail hợp lệ',
  password_required: 'Hãy nhập mật khẩu',
  password_length: 'Mật khẩu cần từ 10 đến 128 ký tự',
};
