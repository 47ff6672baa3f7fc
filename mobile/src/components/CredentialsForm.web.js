const LAID_OUT_BY_PARENT = { display: 'contents' };

/** A real form, which is what browsers and password managers fill, submit and offer to save. */
export default function CredentialsForm({ username, onSubmit, children }) {
  return (
    <form method="post" noValidate onSubmit={onSubmit} style={LAID_OUT_BY_PARENT}>
      {username ? <input hidden readOnly autoComplete="username" value={username} /> : null}
      {children}
      <input hidden type="submit" />
    </form>
  );
}
