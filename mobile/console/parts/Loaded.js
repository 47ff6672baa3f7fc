import InlineError from '../../src/components/shared/InlineError';
import SkeletonRows from '../../src/components/SkeletonRows';

/** A query's answer, drawn by `children`, under its error if the last try failed. */
export default function Loaded({ query: { data, error, refetch }, children }) {
  return (
    <>
      <InlineError error={error} onRetry={refetch} />
      {data ? children(data) : null}
      {data || error ? null : <SkeletonRows count={3} />}
    </>
  );
}
