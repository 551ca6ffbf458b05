/** Fixed, so that a run is reproducible. Set CONTRACT_SEED to try other values. */
export const SEED = Number(process.env.CONTRACT_SEED ?? 20_270_310);
