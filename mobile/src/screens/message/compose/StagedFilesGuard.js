import { useSelector } from 'react-redux';
import { useUnloadQuestion } from '../../../hooks/useUnloadQuestion';
import { selectHasStaged } from '../../../redux/stagedFiles';

/** Picked files live only in the page, so it asks before a reload, whichever chat they wait in. */
export default function StagedFilesGuard() {
  useUnloadQuestion(useSelector(selectHasStaged));
  return null;
}
