import { inArea, type PlaceEntry } from './place';

/** North to south. */
const STATIONS: [lat: number, lng: number, en: string, bn: string, ...otherNames: string[]][] = [
  [23.8691, 90.3675, 'Uttara North', 'উত্তরা উত্তর', 'Diabari Metro'],
  [23.8597, 90.3651, 'Uttara Center', 'উত্তরা সেন্টার', 'Uttara Centre Metro'],
  [23.8458, 90.3631, 'Uttara South', 'উত্তরা দক্ষিণ'],
  [23.8262, 90.3642, 'Pallabi', 'পল্লবী'],
  [23.8191, 90.3653, 'Mirpur 11', 'মিরপুর ১১'],
  [23.8084, 90.3682, 'Mirpur 10', 'মিরপুর ১০'],
  [23.7992, 90.372, 'Kazipara', 'কাজীপাড়া'],
  [23.791, 90.3755, 'Shewrapara', 'শেওড়াপাড়া'],
  [23.7788, 90.3802, 'Agargaon', 'আগারগাঁও'],
  [23.7665, 90.3831, 'Bijoy Sarani', 'বিজয় সরণি'],
  [23.759, 90.3871, 'Farmgate', 'ফার্মগেট'],
  [23.7513, 90.3927, 'Karwan Bazar', 'কারওয়ান বাজার', 'Kawran Bazar Metro'],
  [23.7395, 90.396, 'Shahbagh', 'শাহবাগ'],
  [23.7316, 90.3967, 'Dhaka University', 'ঢাকা বিশ্ববিদ্যালয়', 'TSC Metro'],
  [23.73, 90.4075, 'Secretariat', 'সচিবালয়', 'Bangladesh Secretariat Metro'],
  [23.7281, 90.4191, 'Motijheel', 'মতিঝিল'],
  [23.7305, 90.4253, 'Kamalapur', 'কমলাপুর'],
];

export const METRO: PlaceEntry[] = inArea(
  'Dhaka Metro Rail',
  'ঢাকা মেট্রোরেল',
  STATIONS.map(([lat, lng, en, bn, ...otherNames]) => [
    'metro',
    lat,
    lng,
    `${en} Metro Station`,
    `${bn} মেট্রো স্টেশন`,
    `${en} Metro Rail Station`,
    `${en} MRT`,
    `${bn} মেট্রো রেল স্টেশন`,
    ...otherNames,
  ]),
);
