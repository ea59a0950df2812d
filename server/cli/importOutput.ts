import type { FilePlan } from '@/server/features/editorial/contentFolder';
import { countOutcomes } from '@/server/features/editorial/importFile';

/** `roads` names the extracts that are new or changed. */
type ImportResult = { files: FilePlan[]; roads: string[] };

export function importAsJson({ files, roads }: ImportResult) {
  const wineries = files
    .filter(({ holds }) => holds === 'wineries')
    .flatMap(({ rows }) => rows)
    .flatMap(({ name, position, region, country, outcome }) =>
      position ? [{ name, ...position, region, country, outcome }] : [],
    );
  const problems = files.flatMap(({ file, rows }) =>
    rows.flatMap(({ row, name, notes, outcome }) =>
      notes.map((note) => ({
        row,
        message: name ? `${name}: ${note}` : note,
        rejected: outcome === 'rejected',
        ...(files.length > 1 && { file }),
      })),
    ),
  );
  return { wineries, problems, roads, counts: countOutcomes(files.flatMap(({ rows }) => rows)) };
}

export function importAsText(
  { files, roads }: ImportResult,
  { dryRun }: { dryRun?: boolean },
): string {
  const lines = files.flatMap(({ file, rows }) => {
    const details = rows.flatMap(({ row, name, outcome, notes, changes }) => {
      const said = [
        ...changes.map(({ field, from, to }) => `${field}: “${from}” → “${to}”.`),
        ...notes,
      ];
      return said.length > 0
        ? [`  row ${row}, ${name || 'no name'} (${outcome}): ${said.join(' ')}`]
        : [];
    });
    const counts = Object.entries(countOutcomes(rows)).map(([outcome, n]) => `${n} ${outcome}`);
    return [...details, `${file}: ${counts.join(', ')}`];
  });
  lines.push(...roads.map((name) => `${name}: new roads`));
  if (dryRun) lines.push('Dry run: nothing was changed.');
  return lines.join('\n') || 'These roads are already in service.';
}
