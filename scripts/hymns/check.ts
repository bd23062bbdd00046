/** `npm run hymns:check`: lays out every hymn of the built bundle in both notations. */
import { listHymns, loadHymn } from '../../src/features/hymns/hymnbook';
import { findHymnFaults } from './hymnFaults';

const hymns = listHymns().flatMap(({ id }) => loadHymn(id) ?? []);
const faults = hymns.flatMap(findHymnFaults);

faults.forEach(fault => console.error(fault));
console.log(`${hymns.length} scores checked, ${faults.length} faults`);
process.exitCode = faults.length > 0 ? 1 : 0;
