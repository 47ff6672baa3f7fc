export const signIn = {
  subtitle: 'Mọi khách hàng của cửa hàng, trong một hộp thư',
  orgCode: 'Mã tổ chức',
  email: 'E-mail',
  password: 'Mật khẩu',
  submit: 'Đăng nhập',
  askAdministrator: 'Hãy hỏi quản trị viên để được cấp quyền',
};

export const account = {
  roles: { agent: 'Nhân viên', lead: 'Trưởng nhóm' },
  signOut: 'Đăng xuất',
  signOutQuestion: 'Đăng xuất trên thiết bị này?',
};
