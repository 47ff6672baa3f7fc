// These are slow to run, and would hold up the first screen that uses them.
import 'linkifyjs';
import 'react-hook-form';
import 'zod';
