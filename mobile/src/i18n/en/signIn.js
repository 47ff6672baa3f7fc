export const signIn = {
  subtitle: "Your shop's customers, in one inbox",
  orgCode: 'Organization code',
  email: 'E-mail',
  password: 'Password',
  submit: 'Sign in',
  askAdministrator: 'Ask your administrator for access',
};

export const account = {
  roles: { agent: 'Agent', lead: 'Team lead' },
  signOut: 'Sign out',
  signOutQuestion: 'Sign out on this device?',
};
