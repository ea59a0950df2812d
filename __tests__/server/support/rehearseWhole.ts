import type { ApiCall } from '@/core/api/client';
import { rehearseRegion, type RehearsalPart } from '@/core/api/rehearsalStaff';
import { findingsOf } from '@/core/rehearsal/report';
import type { TourMode } from '@/core/tours/rules';

export async function rehearseWhole(
  editor: { call: ApiCall },
  id: string,
  mode: TourMode,
  onPart: (part: RehearsalPart) => void = () => {},
) {
  const parts: RehearsalPart[] = [];
  do {
    const query = { mode, cursor: parts.at(-1)?.nextCursor };
    const part = await editor.call(rehearseRegion, { params: { id }, query });
    parts.push(part);
    onPart(part);
  } while (parts.at(-1)?.nextCursor);
  return { parts, findings: findingsOf(parts), approachCount: parts[0]?.approachCount };
}
