import type { WineryRow } from '@/server/db/schema/catalogue';
import type { Catalogue } from '@/server/features/catalogue/snapshot';
import {
  byCloseness,
  inReachOf,
  lookalikeFinder,
  type Lookalike,
  type Place,
} from '@/server/features/editorial/planning/lookalikes';
import type { Likeness } from '@/server/features/editorial/planning/names';
import { quoted } from '@/server/features/editorial/planning/plan';

type Candidate = Place & { row: number; id: string };

type Match = {
  /** The stored winery that the row describes. */
  stored?: WineryRow;
  /** The row only resembles the stored name, which is therefore kept. */
  keepsName?: boolean;
  isDuplicate?: boolean;
  note?: string;
};

type Reach = Record<Likeness, number>;

/** Two rows of one list: its author meant two wineries, unless they all but coincide. */
export const DUPLICATE_WITHIN_M: Reach = { same: 250, variant: 250, similar: -1 };
/** A row and the catalogue: sources put the pin on different buildings of one estate. */
const SAME_WINERY_WITHIN_M: Reach = { same: 1000, variant: 500, similar: 30 };
const SUSPECT_WITHIN_M: Reach = { same: 3000, variant: 3000, similar: 300 };

const within =
  (reach: Reach) =>
  ({ likeness, metres }: Lookalike<unknown>) =>
    metres <= reach[likeness];
const described = ({ item, metres }: Lookalike<Place>) =>
  `${quoted(item.name)}, ${Math.round(metres)} m away`;

/** Pairs rows with stored wineries, one to one: by id, then by name and nearness. */
export function matchWineries(catalogue: Catalogue, candidates: Candidate[]) {
  const matches = new Map<Candidate, Match>();
  const claimed = new Map<string, Candidate>();

  for (const candidate of candidates) {
    const stored = catalogue.wineries.get(candidate.id);
    const earlier = claimed.get(candidate.id);
    if (earlier) {
      matches.set(candidate, {
        isDuplicate: true,
        note: `Duplicate of row ${earlier.row}: same id.`,
      });
    } else if (stored) {
      matches.set(candidate, { stored });
      claimed.set(stored.id, candidate);
    }
  }

  const inFile = lookalikeFinder(candidates);
  const inCatalogue = lookalikeFinder(inReachOf(candidates, [...catalogue.wineries.values()]));
  const pairs: (Lookalike<WineryRow> & { candidate: Candidate })[] = [];
  for (const candidate of candidates.filter((each) => !matches.has(each))) {
    const others = inFile(candidate).filter(({ item }) => {
      const other = matches.get(item);
      return other && !other.isDuplicate;
    });
    const twin = others.find(within(DUPLICATE_WITHIN_M));
    if (twin) {
      const note = `Duplicate of row ${twin.item.row} (${described(twin)}).`;
      matches.set(candidate, { isDuplicate: true, note });
      continue;
    }
    const stored = inCatalogue(candidate);
    const suspect = [...stored, ...others].find(within(SUSPECT_WITHIN_M));
    matches.set(candidate, { note: suspect && `May be a duplicate of ${described(suspect)}.` });
    pairs.push(
      ...stored.filter(within(SAME_WINERY_WITHIN_M)).map((each) => ({ ...each, candidate })),
    );
  }

  for (const pair of pairs.sort(byCloseness)) {
    const { candidate, item: stored, likeness } = pair;
    if (claimed.has(stored.id) || matches.get(candidate)?.stored) continue;
    claimed.set(stored.id, candidate);
    const note = `Near-duplicate of ${described(pair)}: taken to be that winery, whose name is kept.`;
    matches.set(candidate, { stored, keepsName: true, ...(likeness !== 'same' && { note }) });
  }
  return { matches, claimedIds: new Set(claimed.keys()) };
}
