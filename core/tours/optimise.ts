/** `costs[from][to]`. One-way roads make it asymmetric. */
export type CostMatrix = readonly (readonly number[])[];

/** Stands for a pair with no way between them: finite, so that orders still compare. */
export const NO_WAY = 1e8;

export function costBetween(costs: CostMatrix, from = 0, to = 0): number {
  return costs[from]?.[to] ?? NO_WAY;
}

export function costOfOrder(costs: CostMatrix, order: readonly number[], loop: boolean): number {
  let total = loop ? costBetween(costs, order.at(-1), order[0]) : 0;
  for (let at = 1; at < order.length; at++) total += costBetween(costs, order[at - 1], order[at]);
  return total;
}

/**
 * Nearest-neighbour and then 2-opt, tried from every choice of second stop. The first stop stays
 * first, and `given` wins a tie, so the answer is never slower.
 */
export function bestOrder(costs: CostMatrix, given: readonly number[], loop: boolean): number[] {
  const [first = 0, ...rest] = given;
  const beginnings = [
    given,
    ...rest.map((second) => nearestNeighbour(costs, [first, second], given)),
  ];
  return cheapest(
    beginnings.map((order) => twoOpt(costs, [...order], loop)),
    (order) => costOfOrder(costs, order, loop),
  );
}

/** The earliest of the options that cost least. There must be at least one. */
export function cheapest<Option>(options: readonly Option[], costOf: (option: Option) => number) {
  return options
    .map((option) => ({ option, cost: costOf(option) }))
    .reduce((best, next) => (next.cost < best.cost ? next : best)).option;
}

function nearestNeighbour(costs: CostMatrix, beginning: number[], stops: readonly number[]) {
  const order = [...beginning];
  while (order.length < stops.length) {
    const left = stops.filter((stop) => !order.includes(stop));
    order.push(cheapest(left, (stop) => costBetween(costs, order.at(-1), stop)));
  }
  return order;
}

/** Costs each candidate whole, because a reversed stretch may be slower than it was forwards. */
function twoOpt(costs: CostMatrix, order: number[], loop: boolean): number[] {
  let best = costOfOrder(costs, order, loop);
  for (let before = Infinity; best < before;) {
    before = best;
    for (let from = 1; from < order.length - 1; from++) {
      for (let to = from + 1; to < order.length; to++) {
        reverse(order, from, to);
        const cost = costOfOrder(costs, order, loop);
        if (cost < best) best = cost;
        else reverse(order, from, to);
      }
    }
  }
  return order;
}

function reverse(order: number[], from: number, to: number): void {
  for (; from < to; from++, to--) {
    const swapped = order[from] ?? 0;
    order[from] = order[to] ?? 0;
    order[to] = swapped;
  }
}
