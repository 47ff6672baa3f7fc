import Erasing from './Erasing';
import Exporting from './Exporting';
import Importing from './Importing';

export default function Customers() {
  return (
    <>
      <Importing />
      <Exporting />
      <Erasing />
    </>
  );
}
