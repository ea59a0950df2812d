import { Button, Group, Input, Stack, Text, Textarea } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConsoleMap } from '@/console/components/map/ConsoleMap';
import { latitude, longitude } from '@/core/api/fields';
import { metresBetween, type Position } from '@/core/geo/distance';
import { boxAround, boxOfOutline, polygonsOf, WORLD_BOX, type Outline } from '@/core/maps/box';

const MAX_DRAGGABLE_CORNERS = 80;

/** Undefined for an outline with holes, several parts or too many corners. */
function draggableCorners(outline: Outline | null): Position[] | undefined {
  const [ring = [], ...others] = outline ? polygonsOf(outline).flat() : [];
  return others.length === 0 && ring.length <= MAX_DRAGGABLE_CORNERS
    ? ring.slice(0, -1)
    : undefined;
}

function outlineThrough(corners: Position[]): Outline | null {
  const ring = [...corners, ...corners.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
  return corners.length > 0 ? { type: 'Polygon', coordinates: [ring] } : null;
}

/** The corner joins the edge that it lengthens least. */
function withCorner(corners: Position[], added: Position): Position[] {
  const detours = corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length] ?? from;
    return metresBetween(from, added) + metresBetween(added, to) - metresBetween(from, to);
  });
  return corners.toSpliced(detours.indexOf(Math.min(...detours)) + 1, 0, added);
}

function readCorner(line: string): Position | undefined {
  const [lat = NaN, lng = NaN, ...rest] = line.match(/[^\s,;]+/g)?.map(Number) ?? [];
  const isValid = latitude.safeParse(lat).success && longitude.safeParse(lng).success;
  return isValid && rest.length === 0 ? { lat, lng } : undefined;
}

export function OutlineField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'bounds' });
  const outline: Outline | null = field.value;
  const corners = useMemo(() => draggableCorners(outline), [outline]);
  const [focus, setFocus] = useState(outline ? boxOfOutline(outline) : WORLD_BOX);
  const [earlier, setEarlier] = useState<(Outline | null)[]>([]);
  const [typed, setTyped] = useState<{ text: string; badLine: number }>();

  function change(to: Position[]) {
    setEarlier([...earlier, outline]);
    setTyped(undefined);
    field.onChange(outlineThrough(to));
  }

  function undo() {
    field.onChange(earlier.at(-1));
    setEarlier(earlier.slice(0, -1));
    setTyped(undefined);
  }

  function type(text: string) {
    const lines = text.split('\n');
    const read = lines.flatMap((line) => readCorner(line) ?? []);
    change(read);
    setTyped({ text, badLine: lines.findIndex((line) => line.trim() && !readCorner(line)) + 1 });
    if (read.length > 1) setFocus(boxAround(read));
  }

  return (
    <Stack gap="xs">
      <ConsoleMap
        label={t('editorial.fields.bounds')}
        focus={focus}
        areas={outline ? [{ outline }] : []}
        handles={corners}
        handleShape="corner"
        onHandleMove={(index, to) => corners && change(corners.with(index, to))}
        onPress={(at) => corners && change(withCorner(corners, at))}
      />
      {fieldState.error && <Input.Error>{t('editorial.map.tooFewCorners')}</Input.Error>}
      <Group gap="xs" wrap="nowrap">
        <Text size="sm" c="dimmed" flex={1}>
          {t(corners ? 'editorial.map.draw' : 'editorial.map.tooDetailed')}
        </Text>
        <Button size="xs" variant="light" disabled={earlier.length === 0} onClick={undo}>
          {t('editorial.map.undo')}
        </Button>
        <Button size="xs" variant="light" disabled={!outline} onClick={() => change([])}>
          {t('editorial.map.redraw')}
        </Button>
      </Group>
      {(corners || typed) && (
        <Textarea
          rows={3}
          label={t('editorial.map.corners')}
          description={t('editorial.map.cornersHint')}
          error={
            typed && typed.badLine > 0 && t('editorial.map.badCorner', { line: typed.badLine })
          }
          value={typed?.text ?? corners?.map(({ lat, lng }) => `${lat}, ${lng}`).join('\n')}
          onChange={({ target }) => type(target.value)}
        />
      )}
    </Stack>
  );
}
