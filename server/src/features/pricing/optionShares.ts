import { OPTION_CODES } from './catalogNames.js';
import type { Observation } from './observation.js';
import { groupBy, roundCoefficient, sumBy } from './statistics.js';

export type OptionShares = Record<string, number>;

/** The parent group's share counts as this many cars. */
const PRIOR_CAR_COUNT = 4;

function getSmoothedShares(
  observations: Observation[],
  parentShares: OptionShares,
): OptionShares {
  const optionLists = observations.flatMap(({ options }) =>
    options ? [options] : [],
  );
  return Object.fromEntries(
    OPTION_CODES.map(code => {
      const fittedCount = sumBy(optionLists, options =>
        Number(options.includes(code)),
      );
      const priorCount = PRIOR_CAR_COUNT * (parentShares[code] ?? 0);
      return [
        code,
        roundCoefficient(
          (fittedCount + priorCount) / (optionLists.length + PRIOR_CAR_COUNT),
        ),
      ];
    }),
  );
}

/** Returns each option's share by trimId, smoothed towards the generation, the model and all cars. */
export function getOptionSharesByTrim(
  observations: Observation[],
): Map<string, OptionShares> {
  const sharesByTrim = new Map<string, OptionShares>();
  const overallShares = getSmoothedShares(observations, {});
  for (const modelRows of groupBy(observations, row => row.model).values()) {
    const modelShares = getSmoothedShares(modelRows, overallShares);
    for (const generationRows of groupBy(
      modelRows,
      row => row.generation,
    ).values()) {
      const generationShares = getSmoothedShares(generationRows, modelShares);
      for (const [trimId, trimRows] of groupBy(
        generationRows,
        row => row.trimId,
      )) {
        sharesByTrim.set(trimId, getSmoothedShares(trimRows, generationShares));
      }
    }
  }
  return sharesByTrim;
}
