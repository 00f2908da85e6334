/** Splits a route, or a round's steps, into the groups that open together. */
function stagesOf<Step extends { alongside?: boolean }>(steps: readonly Step[]): Step[][] {
  const stages: Step[][] = [];
  for (const step of steps) {
    const stage = step.alongside ? stages.at(-1) : undefined;
    if (stage) stage.push(step);
    else stages.push([step]);
  }
  return stages;
}

/** The step with this number, and those that open together with it. */
export function stageAt<Step extends { order: number; alongside?: boolean }>(
  steps: readonly Step[],
  order: number,
): Step[] {
  return stagesOf(steps).find((stage) => stage.some((step) => step.order === order)) ?? [];
}
