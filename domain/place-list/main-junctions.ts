/** The junctions by which people name a way across town, best known first. */
// prettier-ignore
export const MAIN_JUNCTION_IDS = [
  // Dhaka
  'farmgate', 'mohakhali', 'shahbagh', 'agargaon', 'kuril', 'mirpur-10', 'rampura-bridge',
  'science-lab', 'shyamoli', 'moghbazar', 'gulistan', 'jatrabari', 'airport', 'asad-gate',
  'gulshan-1', 'banani', 'notun-bazar', 'ecb-chattar', 'malibagh', 'gabtoli', 'bijoy-sarani',
  'gulshan-2', 'hatirjheel', 'mirpur-1', 'mirpur-14', 'kakrail', 'abdullahpur', 'signboard',
  // Chattogram
  'gec-mor', 'agrabad', 'tigerpass', 'muradpur', 'bahaddarhat', 'chattogram-chawkbazar',
  'chattogram-new-market', 'ak-khan',
];
