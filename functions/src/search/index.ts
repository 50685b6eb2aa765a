import type { Action } from '../action';
import { createAlert } from './create-alert';
import { previewRide } from './preview-ride';
import { searchRides } from './search-rides';

export const searchActions: Action[] = [searchRides, previewRide, createAlert];
