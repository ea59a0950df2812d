import { randomUUID } from 'node:crypto';

import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** `plain` is an ordinary value; the others are the ends of what a schema allows. */
export type Flavour = 'plain' | 'least' | 'most';

const DATES = { plain: '2027-03-08', least: '0000-01-01', most: '9999-12-31' };
const DAYS = { plain: '2027-03-08', least: '1900-01-01', most: '2999-12-31' };
const TEXTS = { plain: 'Sample', least: "%_\\'", most: '"<\ud800🍷' };

/** A value made from a schema alone. `known` gives fields, by name, that a schema cannot describe. */
export function sampleOf(
  schema: z.ZodType | undefined,
  flavour: Flavour,
  known: Record<string, unknown>,
) {
  function sample(node: Schema, name = ''): unknown {
    if (name in known) return known[name];
    const choices = node.anyOf ?? node.oneOf;
    if (choices?.[0]) return sample(choices[0]);
    if (node.const !== undefined) return node.const;
    if (node.enum) return node.enum.at(flavour === 'most' ? -1 : 0);
    switch (node.type) {
      case 'object':
        return Object.fromEntries(
          Object.entries(node.properties ?? {})
            .filter(
              ([key]) => node.required?.includes(key) || (flavour !== 'plain' && key !== 'cursor'),
            )
            .map(([key, child]) => [key, sample(child as Schema, key)]),
        );
      case 'array':
        return Array.from({ length: node.minItems ?? 1 }, () =>
          sample((node.items ?? {}) as Schema),
        );
      case 'boolean':
        return flavour === 'most';
      case 'integer':
      case 'number':
        return {
          plain: Math.max(node.minimum ?? 1, 1),
          least: node.minimum ?? -Number.MAX_VALUE,
          most: node.maximum ?? Number.MAX_VALUE,
        }[flavour];
      default:
        if (node.format === 'uuid') return randomUUID();
        if (node.format === 'date') return DAYS[flavour];
        if (node.format === 'date-time') return `${DATES[flavour]}T00:00:00.000Z`;
        return TEXTS[flavour];
    }
  }
  return schema && sample(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
}
