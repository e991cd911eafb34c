/** `minV` to `maxV` is the range of every cell limit of that chemistry. */
export const CHEMISTRIES = {
  LFP: { minV: 2.0, maxV: 3.9, recommendedMaxV: 3.65, minChargeTempC: 0 },
  NMC: { minV: 2.5, maxV: 4.35, recommendedMaxV: 4.25, minChargeTempC: 0 },
  LTO: { minV: 1.5, maxV: 2.9, recommendedMaxV: 2.85, minChargeTempC: -40 },
};

export const CHEMISTRY_NAMES = Object.keys(CHEMISTRIES);

/** Boards do not report their chemistry reliably; their limit implies it. */
export function inferChemistry(cellOverVoltV) {
  if (cellOverVoltV <= CHEMISTRIES.LTO.maxV) {
    return 'LTO';
  }
  return cellOverVoltV > CHEMISTRIES.LFP.maxV ? 'NMC' : 'LFP';
}
