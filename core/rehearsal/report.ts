import { FINDING_KINDS, type Finding, type RehearsalPart } from '@/core/api/rehearsalStaff';

/** One finding for each key, with its worst case, those met most often first. */
export function mergeFindings(findings: Finding[]): Finding[] {
  const severity = ({ worst }: Finding) => worst?.seconds ?? Infinity;
  const merged = new Map<string, Finding>();
  for (const finding of findings) {
    const known = merged.get(finding.key);
    const worse = known && severity(known) >= severity(finding) ? known : finding;
    merged.set(finding.key, {
      ...worse,
      approachCount: finding.approachCount + (known?.approachCount ?? 0),
    });
  }
  const rank = ({ kind }: Finding) => FINDING_KINDS.indexOf(kind);
  return [...merged.values()].sort(
    (a, b) => rank(a) - rank(b) || b.approachCount - a.approachCount,
  );
}

/** The findings so far. Only after the last part is it known which clips no approach reaches. */
export function findingsOf(parts: RehearsalPart[]): Finding[] {
  const last = parts.at(-1);
  const reached = new Set(parts.flatMap(({ reachedClipIds }) => reachedClipIds));
  const unreachable = (last && !last.nextCursor ? last.clips : [])
    .filter(({ id, kind }) => kind !== 'regional' && !reached.has(id))
    .map(({ id, title, lat, lng }): Finding => ({
      key: `unreachable ${id}`,
      kind: 'unreachable',
      clips: [{ id, title }],
      at: { lat, lng },
      approachCount: 0,
      worst: null,
    }));
  return mergeFindings([...unreachable, ...parts.flatMap(({ items }) => items)]);
}
