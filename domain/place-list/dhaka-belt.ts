import { inArea, type PlaceEntry } from './place';

/** The towns and roads from which people commute into Dhaka. */
// prettier-ignore
export const DHAKA_BELT: PlaceEntry[] = [
  ...inArea('Savar, Dhaka', 'সাভার, ঢাকা', [
    ['junction', 23.8475, 90.2577, 'Savar', 'সাভার', 'Shavar', 'Savar Bus Stand'],
    ['junction', 23.7935, 90.2712, 'Hemayetpur', 'হেমায়েতপুর'],
    ['junction', 23.9125, 90.2595, 'Nabinagar', 'নবীনগর', 'Nobinogor'],
    ['junction', 23.937, 90.2715, 'Baipail', 'বাইপাইল'],
    ['stop', 23.7862, 90.33, 'Aminbazar', 'আমিনবাজার'],
    ['stop', 23.8985, 90.329, 'Ashulia', 'আশুলিয়া'],
    ['landmark', 23.9485, 90.271, 'Dhaka EPZ', 'ঢাকা ইপিজেড', 'DEPZ'],
    ['landmark', 23.9113, 90.2547, "National Martyrs' Memorial", 'জাতীয় স্মৃতিসৌধ', 'Smriti Soudho'],
    ['campus', 23.88, 90.272, 'Jahangirnagar University', 'জাহাঙ্গীরনগর বিশ্ববিদ্যালয়', 'JU', 'জাবি', 'জাহাঙ্গীরনগর ইউনিভার্সিটি'],
    ['campus', 23.8769, 90.3202, 'Daffodil University', 'ড্যাফোডিল ইউনিভার্সিটি', 'DIU', 'Daffodil Smart City'],
  ]),
  ...inArea('Gazipur', 'গাজীপুর', [
    ['junction', 23.9895, 90.3823, 'Gazipur Chowrasta', 'গাজীপুর চৌরাস্তা', 'Chandana Chowrasta', 'চান্দনা চৌরাস্তা'],
    ['junction', 23.893, 90.402, 'Tongi', 'টঙ্গী', 'Tongi Station Road', 'টঙ্গী স্টেশন রোড', 'টংগী'],
    ['junction', 23.9775, 90.3805, 'Bhogra Bypass', 'ভোগড়া বাইপাস', 'Vogra Bypass'],
    ['junction', 24.0485, 90.238, 'Chandra', 'চন্দ্রা', 'Chondra'],
    ['stop', 23.8845, 90.4005, 'Tongi Bazar', 'টঙ্গী বাজার'],
    ['stop', 23.9045, 90.3992, 'Cherag Ali', 'চেরাগ আলী'],
    ['stop', 23.9095, 90.3975, 'Tongi College Gate', 'টঙ্গী কলেজ গেট'],
    ['stop', 23.945, 90.3828, 'Board Bazar', 'বোর্ড বাজার'],
    ['stop', 24.0105, 90.3235, 'Konabari', 'কোনাবাড়ী'],
    ['campus', 23.948, 90.3793, 'IUT', 'আইইউটি', 'Islamic University of Technology'],
    ['campus', 23.9503, 90.3805, 'National University', 'জাতীয় বিশ্ববিদ্যালয়'],
    ['campus', 24.018, 90.4182, 'DUET', 'ডুয়েট'],
  ]),
  ...inArea('Keraniganj, Dhaka', 'কেরানীগঞ্জ, ঢাকা', [
    ['junction', 23.701, 90.3975, 'Keraniganj Kadamtali', 'কেরানীগঞ্জ কদমতলী', 'Keranigonj Kodomtoli'],
    ['stop', 23.707, 90.393, 'Jinjira', 'জিনজিরা', 'Zinzira', 'জিঞ্জিরা'],
    ['stop', 23.682, 90.4235, 'Hasnabad', 'হাসনাবাদ'],
    ['stop', 23.7385, 90.331, 'Ghatarchar', 'ঘাটারচর'],
  ]),
  ...inArea('Narayanganj', 'নারায়ণগঞ্জ', [
    ['junction', 23.6235, 90.4998, 'Chashara', 'চাষাঢ়া', 'Chasara', 'চাষাড়া'],
    ['junction', 23.6937, 90.4807, 'Signboard', 'সাইনবোর্ড'],
    ['junction', 23.6975, 90.5095, 'Chittagong Road', 'চিটাগাং রোড', 'Shimrail', 'শিমরাইল'],
    ['junction', 23.7058, 90.5225, 'Kanchpur', 'কাঁচপুর', 'Kachpur'],
    ['junction', 23.6905, 90.5465, 'Madanpur', 'মদনপুর'],
    ['junction', 23.783, 90.566, 'Bhulta', 'ভুলতা', 'Vulta Gausia'],
    ['junction', 23.8365, 90.5455, 'Kanchan Bridge', 'কাঞ্চন ব্রিজ'],
    ['stop', 23.837, 90.495, 'Purbachal', 'পূর্বাচল'],
    ['stop', 23.664, 90.487, 'Jalkuri', 'জালকুড়ি'],
    ['stop', 23.642, 90.474, 'Fatullah', 'ফতুল্লা', 'Fotulla'],
    ['stop', 23.662, 90.456, 'Pagla', 'পাগলা'],
  ]),
];
