/** The icon of each parameter group. */
export const GROUP_ICONS = {
  pack: 'package-variant-closed',
  cellVoltage: 'battery-high',
  packVoltage: 'car-battery',
  current: 'lightning-bolt-outline',
  temperature: 'thermometer',
  balancing: 'scale-balance',
};
