/** A phone's autofill goes by each field's own hint, and needs nothing around them. */
export default function CredentialsForm({ children }) {
  return children;
}
