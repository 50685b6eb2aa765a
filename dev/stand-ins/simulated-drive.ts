export { locationTracker as simulatedDrive } from '@/services/location-tracker';
