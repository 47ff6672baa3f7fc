import { FlashList } from '@shopify/flash-list';
import { useHasPainted } from '../../hooks/useHasPainted';

const DRAWN_AHEAD = 250;
// Left alone, it lays the page out again after every two rows of the first screenful.
const FIRST_ROWS = { initialDrawBatchSize: 12 };

/** A `FlashList` whose first frame holds only the rows in sight. */
export default function LongList(props) {
  return (
    <FlashList
      drawDistance={useHasPainted() ? DRAWN_AHEAD : 0}
      overrideProps={FIRST_ROWS}
      {...props}
    />
  );
}
